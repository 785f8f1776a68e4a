import { registerAccountRoutes } from './accounts';
import { registerMembershipRoutes } from './membership';
import { Router } from './Router';

/** A small in-memory version of the API, with one account. */
export class ApiServer extends Router {
  readonly accounts = registerAccountRoutes(this);

  constructor() {
    super();
    registerMembershipRoutes(this, this.accounts);
  }
}
