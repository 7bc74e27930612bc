// Bundles the SQL files that drizzle-kit wrote, since the phone cannot read them from disk.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
const statements = migrations.map((migration) => migration.sql.map((sql) => sql.trim()));

writeFileSync('src/database/migrations.generated.json', `${JSON.stringify(statements, null, 2)}\n`);
