import { createCrmGateway } from '../../../server/src/gateways/crm/crmGateway';
import { catchGatewayError, GatewayError } from '../../../server/src/gateways/gatewayError';

/** Shorter than the first retry delay, so a request that is bound to fail is sent once. */
const NO_RETRY_TIMEOUT_MS = 190;
const SMALL_PAGE_SIZE = 10;

/** The real gateway to the fake CRM, without the real time that retries and timeouts take. */
export class FaultyCrm {
  fault = 'none';
  timedOutRequests = [];

  constructor({ context, crmTransport }) {
    this.transport = crmTransport;
    this.defaultPageSize = crmTransport.maxPageSize;
    this.gateway = context.crm;
    this.noRetryGateway = createCrmGateway({
      ...context.settings,
      CRM_TIMEOUT_MS: NO_RETRY_TIMEOUT_MS,
    });
  }

  setFault(fault) {
    this.fault = fault;
    Object.assign(this.transport, {
      fault: fault === 'slow' ? 'none' : fault,
      maxPageSize: fault === 'failPageTwo' ? SMALL_PAGE_SIZE : this.defaultPageSize,
      calls: [],
    });
  }

  async call(name, input) {
    if (this.fault === 'down') return this.noRetryGateway.call(name, input);
    if (this.fault !== 'slow') return this.gateway.call(name, input);
    this.timedOutRequests.push({ name, input });
    throw new GatewayError(`crm.${name}`, 'timeout');
  }

  async listAll(name, filters) {
    if (this.fault === 'slow') throw new GatewayError(`crm.${name}`, 'timeout');
    const isFailing = this.fault === 'down' || this.fault === 'failPageTwo';
    const gateway = isFailing ? this.noRetryGateway : this.gateway;
    return gateway.listAll(name, filters);
  }

  /** A slow CRM executes requests after their callers have timed out, here in reverse order. */
  async executeTimedOutRequests() {
    for (const { name, input } of this.timedOutRequests.splice(0).reverse()) {
      await catchGatewayError(this.gateway.call(name, input));
    }
  }
}
