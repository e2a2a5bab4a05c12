import type { Report } from '../../domain/report';
import type { SqlDatabase } from '../SqlDatabase';

export async function saveReport(database: SqlDatabase, report: Report): Promise<void> {
  await database.runAsync(
    `INSERT INTO report (id, category, text, created_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (category, text) DO NOTHING`,
    [report.id, report.category, report.text, report.createdAt],
  );
}
