import { canonicalSkill } from '../domain/skills';
import { callFunction, callSql } from './client';

const MODEL_TIMEOUT_MS = 90_000;

// A search for "k8s" also finds Kubernetes.
const withAlias = (filters) =>
  filters.search ? { ...filters, searchedSkill: canonicalSkill(filters.search) } : filters;

export const readPool = (filters, after) =>
  callSql('candidate_pool', { p_filters: withAlias(filters), p_after: after });

/** Brings every score of the filtered pool up to date. A large pool takes several calls. */
export async function rankPool(filters, after = null) {
  const input = { action: 'rank', filters: withAlias(filters), after };
  const { next } = await callFunction('ranking', input, { timeoutMs: MODEL_TIMEOUT_MS });
  if (next) await rankPool(filters, next);
}
