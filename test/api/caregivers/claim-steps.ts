import { newMember, newOperator } from '@tendnest/dev/cast';
import { caregiverRoutes, operatorRoutes, verificationRoutes } from '@tendnest/shared';

export const claimsOf = async (caregiver) => (await caregiver.call(caregiverRoutes.mine)).claims;

export const edit = (caregiver, claim, change = {}) =>
  caregiver.call(caregiverRoutes.editClaim, {
    params: { id: claim.id },
    body: {
      ...claim,
      evidenceId: claim.evidence?.id ?? null,
      selfieId: claim.selfie?.id ?? null,
      ...change,
    },
  });

/** An operator, a parent, and what each of them and search can learn of a caregiver. */
export async function onlookers(stack) {
  const operator = await newOperator(stack);
  const parent = await newMember(stack, { role: 'client' });
  const itemsOf = async (route, query) => (await operator.call(route, { query })).items;
  const own = (id) => (claims) => claims.filter(({ caregiver }) => caregiver.id === id);
  return {
    operator,
    parent,
    shown: ({ id }) => parent.call(caregiverRoutes.profile, { params: { id } }),
    queued: ({ id }) => itemsOf(verificationRoutes.queue, { limit: 50 }).then(own(id)),
    toReview: ({ id }) => itemsOf(verificationRoutes.badges, { limit: 50 }).then(own(id)),
    logged: async ({ id }) =>
      (await itemsOf(operatorRoutes.auditLog, { subjectId: id })).map(({ summary }) => summary),
    rowOf: async ({ id }) =>
      (await stack.database.manager.query('SELECT * FROM caregivers WHERE id = $1', [id]))[0],
    amend: ({ id, version }, findings) =>
      operator.call(verificationRoutes.amend, { params: { id }, body: { version, ...findings } }),
  };
}
