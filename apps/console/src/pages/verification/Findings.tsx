import {
  CERTIFICATE_TYPES,
  certificateTypeField,
  certificateTypeNames,
  hasWordsToShow,
  IDENTITY_CHECKS,
  identityCheckNames,
  roleTagNames,
  TAGS_OF_CARE,
  type ClaimFindings,
  type IdentityCheck,
  type QueuedClaimReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Section } from '@/kit';

export type Found = ClaimFindings & { confirmed: IdentityCheck[] };

/** What the operator starts from: the claim as it stands, with any new words shown. */
export function foundAtFirst(claim: QueuedClaimReply): Found {
  const isUnread = claim.status === 'submitted' || claim.needsReview;
  return {
    certificateType: claim.certificateType ?? undefined,
    tags: claim.tags,
    showWords: isUnread ? hasWordsToShow(claim.referenceAnswer) : Boolean(claim.referenceWords),
    confirmed: [],
  };
}

interface TickProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

function Tick({ label, checked, onChange }: TickProps): ReactElement {
  return (
    <label className="tick">
      <input
        type="checkbox"
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}

interface TicksProps<Value extends string> {
  title: string;
  options: readonly Value[];
  names: Record<Value, string>;
  chosen: Value[];
  onChange(chosen: Value[]): void;
}

function Ticks<Value extends string>(props: TicksProps<Value>): ReactElement {
  const { title, options, names, chosen, onChange } = props;
  return (
    <Section title={title}>
      {options.map((option) => (
        <Tick
          key={option}
          label={names[option]}
          checked={chosen.includes(option)}
          onChange={(isOn) =>
            onChange(isOn ? [...chosen, option] : chosen.filter((each) => each !== option))
          }
        />
      ))}
    </Section>
  );
}

interface Props {
  claim: QueuedClaimReply;
  found: Found;
  onChange(change: Partial<Found>): void;
}

/** What the operator confirms or corrects along with a claim. */
export function Findings({ claim, found, onChange }: Props): ReactElement {
  return (
    <>
      {claim.kind === 'certification' && (
        <Section title="What it proves">
          <select
            aria-label="Type of certificate"
            value={found.certificateType ?? ''}
            onChange={({ target }) =>
              onChange({ certificateType: certificateTypeField.parse(target.value) })
            }
          >
            <option value="" disabled>
              Choose a type
            </option>
            {CERTIFICATE_TYPES.map((type) => (
              <option key={type} value={type}>
                {certificateTypeNames[type]}
              </option>
            ))}
          </select>
        </Section>
      )}
      {claim.careType && (
        <Ticks
          title="What it proves"
          options={TAGS_OF_CARE[claim.careType]}
          names={roleTagNames}
          chosen={found.tags ?? []}
          onChange={(tags) => onChange({ tags })}
        />
      )}
      {claim.kind === 'identity' && claim.evidence && (
        <Ticks
          title="Confirm each"
          options={IDENTITY_CHECKS}
          names={identityCheckNames}
          chosen={found.confirmed}
          onChange={(confirmed) => onChange({ confirmed })}
        />
      )}
      {hasWordsToShow(claim.referenceAnswer) && (
        <Section title="On the profile">
          <Tick
            label="Show the reference's words"
            checked={found.showWords ?? false}
            onChange={(showWords) => onChange({ showWords })}
          />
          <p className="caption">Leave out words that name a child or give contact details.</p>
        </Section>
      )}
    </>
  );
}
