export const CLIENT = ['client'];
export const CAREGIVER = ['caregiver'];
export const EITHER = ['client', 'caregiver'];
export const MEMBER = ['newcomer', ...EITHER];

/** Needs no token. */
export const open = (request) => ({ request });
/** Anyone in these roles may call it: it concerns themselves, or what all of them may see. */
export const any = (roles, request) => ({ roles, request });
/** It names something of the owners', which other members must be told does not exist. */
export const only = (roles, request) => ({ roles, request, ownersOnly: true });
export const operators = (request) => any(['operator'], request);

export const at = ({ id }, body) => ({ params: { id }, body });

/** Who may call each route and socket request, with a well-formed request for it. */
export async function accessRows(world) {
  const rows = {};
  for (const load of Object.values(import.meta.glob('./rows/*.ts', { import: 'default' }))) {
    const rowsOfSubject = await load();
    Object.assign(rows, await rowsOfSubject(world));
  }
  return rows;
}
