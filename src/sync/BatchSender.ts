import { attachAncestors } from '@/db/replica/attachAncestors';
import { listFirstOps } from '@/db/replica/opQueue';
import type { Replica } from '@/db/replica/Replica';
import type { Api } from '@/services/api/Api';
import { getApiFailure, type ApiFailure } from '@/services/api/ApiError';
import { MAX_PUSH_OPS, type PushRequest, type PushResponse } from '@domain/sync/protocol';

/** Far below the server's limit, so that a slow connection can send a batch before the timeout. */
const MAX_BATCH_JSON_LENGTH = 500_000;

const BATCH_GROWTH_FACTOR = 1.25;

/** Halves the batch size when a batch is refused or times out, and regrows it after successes. */
export class BatchSender {
  private readonly api: Api;
  private batchSize = MAX_PUSH_OPS;

  constructor(api: Api) {
    this.api = api;
  }

  /** A single op that is still refused counts as rejected, so it cannot block the queue. */
  async sendFirstBatch(
    token: string,
    replica: Replica,
  ): Promise<{ request: PushRequest; response: PushResponse }> {
    const { queue, cursor } = replica.sync;
    const ops = listFirstOps(queue, this.batchSize, MAX_BATCH_JSON_LENGTH);
    const request = { ops, cursor };
    try {
      const response = await this.api.pushOps(token, {
        ops: attachAncestors(replica, ops),
        cursor,
      });
      this.batchSize = Math.min(Math.ceil(this.batchSize * BATCH_GROWTH_FACTOR), MAX_PUSH_OPS);
      return { request, response };
    } catch (error) {
      const failure = getApiFailure(error);
      const message = describeRefusal(failure);
      if (message || failure?.kind === 'timeout') this.batchSize = Math.ceil(ops.length / 2);

      if (!message) throw error;
      if (ops.length > 1) return this.sendFirstBatch(token, replica);
      return { request, response: { rejected: ops.map(({ id }) => ({ id, message })) } };
    }
  }
}

/** The message for users, if `failure` means that the same batch would always be refused. */
function describeRefusal(failure: ApiFailure | undefined): string | undefined {
  if (failure?.kind === 'tooLarge') return 'It is too large to send.';
  const isInvalid =
    failure?.kind === 'refused' &&
    failure.code !== 'https_required' &&
    (failure.status === 400 || failure.status === 422);
  return isInvalid ? failure.message : undefined;
}
