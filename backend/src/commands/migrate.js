import { parseDatabaseConfig } from '../config/config.js';
import { runMigrations } from '../database/run-migrations.js';

const names = await runMigrations(parseDatabaseConfig(process.env).DATABASE_URL);
console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
