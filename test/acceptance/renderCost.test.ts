import { measureRenderCost, RENDER_COSTS } from '../support/renderCosts';
import { measureResources, WORKLOADS } from '../support/resourceGrowth';

it.each(RENDER_COSTS)('$name: at most $limit', async (cost) => {
  expect(await measureRenderCost(cost)).toBeLessThanOrEqual(cost.limit);
});

it.each(WORKLOADS)('repeated $name add no screens, listeners or timers', async (workload) => {
  const { initialCounts, finalCounts } = await measureResources(workload, 2);
  expect(finalCounts).toEqual(initialCounts);
});
