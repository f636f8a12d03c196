import { Controller } from '@nestjs/common';
import { serviceRoutes, type RouteOutput } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Settings } from '../config/settings';
import { DatabaseService } from '../database/database.service';
import { RelayService } from '../realtime/relay.service';
import { BackgroundService } from '../timers/background.service';
import { Handles, type Reply } from './handles';
import { describeApi, type OpenApiDocument } from './openapi';
import { Refusal } from './refusal';
import { RouteTableService } from './route-table.service';

@Controller()
export class ServiceController {
  private document?: OpenApiDocument;

  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly background: BackgroundService,
    private readonly relay: RelayService,
    private readonly routes: RouteTableService
  ) {}

  @Handles(serviceRoutes.health)
  health(): RouteOutput<typeof serviceRoutes.health> {
    return { status: 'ok' };
  }

  @Handles(serviceRoutes.ready)
  async ready(): Reply<typeof serviceRoutes.ready> {
    if (this.background.stopping.aborted) {
      throw Refusal.unavailable('not_ready', 'The server is stopping.');
    }
    await this.database.rows(sql`SELECT 1`).catch(() => {
      throw Refusal.unavailable('not_ready', 'The database cannot be reached.');
    });
    if (this.relay.isCutOff) {
      throw Refusal.unavailable('not_ready', 'Events from other servers cannot be heard.');
    }
    return { status: 'ok' };
  }

  @Handles(serviceRoutes.openApi)
  openApi(): OpenApiDocument {
    return (this.document ??= describeApi(this.routes.list(), this.settings.values.PUBLIC_URL));
  }

  @Handles(serviceRoutes.deployment)
  deployment(): RouteOutput<typeof serviceRoutes.deployment> {
    const { values } = this.settings;
    return {
      currency: values.CURRENCY,
      minimumRate: values.MINIMUM_RATE,
      phoneCountry: values.PHONE_COUNTRY,
      offers: {
        payments: values.PAYMENTS_URL !== undefined,
        mail: values.SMTP_URL !== undefined,
        sms: values.SMS_URL !== undefined,
      },
      links: {
        terms: values.TERMS_URL ?? null,
        privacy: values.PRIVACY_URL ?? null,
        support: values.SUPPORT_URL ?? null,
      },
      app: {
        oldestVersion: values.OLDEST_APP_VERSION,
        appStoreUrl: values.APP_STORE_URL ?? null,
        playStoreUrl: values.PLAY_STORE_URL ?? null,
      },
    };
  }
}
