import sql, { type Sql } from 'sql-template-tag';

export function emergencyContactsJson(clientId: string | Sql): Sql {
  return sql`(SELECT coalesce(json_agg(contact ORDER BY contact.id), '[]') FROM (
    SELECT e.id, e.name, e.relationship, e.phone FROM emergency_contacts e
    WHERE e.client_id = ${clientId}) contact)`;
}
