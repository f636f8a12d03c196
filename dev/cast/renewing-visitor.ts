import { Refused, Visitor } from '../http';

/** A caller who gets a new token when the old one lapses, however far the clock has moved. */
export abstract class RenewingVisitor extends Visitor {
  private renewal?: Promise<void>;

  protected abstract newAccessToken(): Promise<string>;

  override async fetch(path: string, init?: RequestInit): Promise<Response> {
    const tokenUsed = this.accessToken;
    const response = await super.fetch(path, init);
    if (response.status !== 401) return response;
    if (this.accessToken === tokenUsed) await (this.renewal ??= this.renew());
    return this.accessToken === tokenUsed ? response : super.fetch(path, init);
  }

  private async renew(): Promise<void> {
    try {
      this.accessToken = await this.newAccessToken();
    } catch (error) {
      // Someone suspended or deleted keeps the 401 that they were given.
      if (!(error instanceof Refused)) throw error;
    } finally {
      this.renewal = undefined;
    }
  }
}
