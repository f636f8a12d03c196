import { randomUUID } from 'node:crypto';
import type { Books, Customer, Method } from './books';
import { known, ProtocolError } from './errors';

/** Customers, with their cards and bank accounts. */
export class Vault {
  constructor(private readonly books: Books) {}

  addCustomer(id: string, contact: Pick<Customer, 'name' | 'email'>): void {
    if (this.books.customers.get(id)) throw new ProtocolError('customerExists');
    this.books.customers.save({ id, ...contact, createdAt: this.books.stamp(), erased: false });
  }

  eraseCustomer(id: string): void {
    for (const method of this.methodsOf(id)) this.removeMethod(method.id);
    this.books.customers.save({
      id,
      createdAt: this.books.customers.get(id)?.createdAt,
      erased: true,
    });
  }

  methodsOf(customerId: string): Method[] {
    this.assertCustomer(customerId);
    return this.books.methods
      .all()
      .filter((method) => method.customerId === customerId && !method.deleted);
  }

  addMethod(customerId: string, details: Pick<Method, 'card' | 'bank'>): Method {
    this.assertCustomer(customerId);
    return this.books.methods.save({
      id: `pm_${randomUUID()}`,
      customerId,
      deleted: false,
      ...details,
    });
  }

  method(id: string, customerId?: string): Method {
    const method = known(this.books.methods.get(id));
    if (method.deleted || (customerId && method.customerId !== customerId))
      throw new ProtocolError('unknown');
    return method;
  }

  removeMethod(id: string): void {
    this.books.methods.save(this.method(id), { deleted: true });
  }

  private assertCustomer(id: string): void {
    if (known(this.books.customers.get(id)).erased) throw new ProtocolError('customerErased');
  }
}
