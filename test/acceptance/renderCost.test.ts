import { measureRenderCost, RENDER_COSTS } from '../support/renderCosts';
import { measureResources, WORKLOADS } from '../support/resourceGrowth';

it.each(RENDER_COSTS)('$name: at most $limit', async (cost) => {
  const count = await measureRenderCost(cost);
  // Under a positive limit, a count of 0 means that the probe matched nothing.
  expect(count).toBeGreaterThanOrEqual(Math.min(1, cost.limit));
  expect(count).toBeLessThanOrEqual(cost.limit);
});

it.each(WORKLOADS)('repeated $name add no screens, listeners or timers', async (workload) => {
  const { initialCounts, finalCounts } = await measureResources(workload, 2);
  expect(finalCounts).toEqual(initialCounts);
});
