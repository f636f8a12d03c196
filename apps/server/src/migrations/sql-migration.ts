import type { MigrationInterface, QueryRunner } from 'typeorm';

/** TypeORM orders migrations by the 13-digit timestamp that ends each name. */
export function sqlMigration(name: string, statements: string): new () => MigrationInterface {
  return class {
    readonly name = name;

    async up(runner: QueryRunner): Promise<void> {
      await runner.query(statements);
    }

    down(): Promise<void> {
      return Promise.reject(new Error('Migrations only go forward. Restore a backup to go back.'));
    }
  };
}
