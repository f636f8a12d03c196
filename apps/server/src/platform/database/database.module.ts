import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import type { Settings } from '../config/settings';
import type { Log } from '../log';
import { Connection, locateDatabase, withTimeouts } from './connection';
import type { EmbeddedStore } from './embedded';

/** Connects with the entities that the modules register, and migrates before any of them starts. */
@Module({})
export class DatabaseModule {
  static async forRoot(
    settings: Settings,
    log: Log,
    store?: EmbeddedStore
  ): Promise<DynamicModule> {
    const { options, embedded } = await locateDatabase(settings, log, store);
    return {
      module: DatabaseModule,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({ ...options, autoLoadEntities: true, retryAttempts: 0 }),
          dataSourceFactory: async (withEntities = options) => {
            const unhurried = await Connection.to(options, embedded);
            await unhurried.migrate().finally(() => unhurried.dataSource.destroy());
            return (await Connection.to(withTimeouts(withEntities, settings), embedded)).dataSource;
          },
        }),
      ],
      providers: [
        {
          provide: Connection,
          inject: [DataSource],
          useFactory: (dataSource: DataSource) => new Connection(dataSource, embedded),
        },
      ],
      exports: [Connection],
    };
  }
}
