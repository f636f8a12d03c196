import {
  careTypeNames,
  countText,
  dependantsText,
  languageNames,
  memberFileRoutes,
  rateFor,
  traitNames,
  type Person,
  type RouteReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Facts, Loaded, Quote, Section, useMoney, useRead } from '@/kit';
import './members.css';

type Profiles = RouteReply<typeof memberFileRoutes.profile>;
type Caregiver = NonNullable<Profiles['caregiver']>;

const listOf = (words: (string | false)[]): string => words.filter(Boolean).join(', ');

function visibilityText({ listed, complete, paused }: Caregiver): string {
  if (listed) return 'Shown';
  if (!complete) return 'Hidden until the profile is complete';
  return paused ? 'Hidden, as they have paused it' : 'Hidden while they are suspended';
}

function CaregiverProfile({ profile }: { profile: Caregiver }): ReactElement {
  const money = useMoney();
  const { photos, video, bio, careTypes } = profile;
  return (
    <>
      {photos.length > 0 && (
        <div className="member-photos">
          {photos.map(({ id, url, cardUrl }, index) => (
            <a key={id} href={url} target="_blank" rel="noreferrer">
              <img src={cardUrl} alt={index === 0 ? 'Cover photo' : `Photo ${index + 1}`} />
            </a>
          ))}
        </div>
      )}
      <Facts
        facts={{
          'In search': visibilityText(profile),
          Headline: profile.headline,
          'Hourly rates': listOf(
            careTypes.map((type) => `${careTypeNames[type]} ${money(rateFor(profile, type))}`)
          ),
          Experience: careTypes.length > 0 && countText(profile.yearsExperience, 'year'),
          Area: profile.town && `${profile.radiusKm} km around ${profile.town}`,
          Languages: listOf(profile.languages.map((language) => languageNames[language])),
          Traits: listOf([
            ...profile.personality.map((trait) => traitNames[trait]),
            profile.nonSmoker && 'Non-smoker',
            profile.hasCar && 'Has a car',
          ]),
        }}
      />
      {bio && (
        <Section title="About">
          <Quote>{bio}</Quote>
        </Section>
      )}
      {video && (
        <Section title="Video">
          <video
            className="file member-video"
            src={video.url}
            poster={video.posterUrl ?? undefined}
            aria-label="Their introduction"
            preload="none"
            controls
          />
        </Section>
      )}
    </>
  );
}

function FamilyProfile({ family }: { family: NonNullable<Profiles['family']> }): ReactElement {
  const money = useMoney();
  return (
    <>
      <Facts
        facts={{
          Needs: listOf(family.careTypes.map((type) => careTypeNames[type])),
          For: dependantsText(family.dependants),
          Languages: listOf(family.languages.map((language) => languageNames[language])),
          Wishes: listOf([family.wantsNonSmoker && 'Non-smoker', family.wantsCar && 'Has a car']),
          Budget: family.budgetPerHour && `${money(family.budgetPerHour)} an hour`,
        }}
      />
      <p className="caption">
        The address, names and care notes go only to the caregiver of a booking.
      </p>
    </>
  );
}

export function Profile({ member: { id } }: { member: Person }): ReactElement {
  return (
    <Loaded query={useRead(memberFileRoutes.profile, { params: { id } })}>
      {({ caregiver, family }) => {
        if (caregiver) return <CaregiverProfile profile={caregiver} />;
        if (family) return <FamilyProfile family={family} />;
        return <p className="secondary">This member has not set up a profile.</p>;
      }}
    </Loaded>
  );
}
