import type { CareType, CertificateType, RoleTag } from '@tendnest/shared';

/** What caregivers in one line of work can prove. */
interface Credentials {
  roles: [title: string, details: string, tags: RoleTag[]][];
  /** Most of them hold the first. */
  certificates: [title: string, type: CertificateType][];
  /** What references wrote of the first few caregivers. */
  praise: string[];
}

export const CREDENTIALS: Record<CareType, Credentials> = {
  babysitter: {
    roles: [
      [
        'Evening sitter for two brothers',
        'Supper, baths and bedtime, three nights a week.',
        ['infants', 'toddlers'],
      ],
      [
        'After-school club leader',
        'Games and homework for twenty children aged 5 to 10.',
        ['school_age', 'additional_needs'],
      ],
      ['Summer camp counsellor', 'Led a cabin of eight, with daily swimming.', ['school_age']],
    ],
    certificates: [
      ['Infant and child CPR', 'child_cpr'],
      ['Paediatric first aid', 'first_aid'],
      ['Lifeguard certificate', 'other'],
    ],
    praise: [
      'Our boys used to wait at the window for her. We never once came home to tears.',
      'She noticed the child on the edge of every game, and found him a way in.',
      'The only counsellor whose cabin was asleep by nine and still adored him.',
      'She got our baby to take a bottle when neither of us could.',
      'Parents asked for her by name, and homework was done before pick-up.',
    ],
  },
  nanny: {
    roles: [
      [
        'Full-time nanny to twins',
        'From four months old until preschool, 45 hours a week.',
        ['infants', 'toddlers', 'twins'],
      ],
      [
        'Preschool teacher',
        'Lead teacher for a room of twelve three-year-olds.',
        ['toddlers', 'additional_needs'],
      ],
      [
        'Nanny for a family of three',
        'School runs, meals and a baby at home.',
        ['infants', 'school_age'],
      ],
    ],
    certificates: [
      ['Infant and child CPR', 'child_cpr'],
      ['Early childhood education diploma', 'childcare'],
      ['Paediatric first aid', 'first_aid'],
    ],
    praise: [
      'She had both babies napping at the same hour within a fortnight. We still do not know how.',
      'Hers was the calmest room in the building, and the one with the most paint on it.',
      'Three children, three timetables, and nothing was ever forgotten.',
      'I went back to work without a knot in my stomach, and that was her doing.',
      'She explained things to parents as patiently as she did to the children.',
    ],
  },
  pet: {
    roles: [
      ['Dog walker', 'Daily walks for six regular households.', ['dogs']],
      [
        'Veterinary assistant',
        'Medicines, recovery care and handling anxious animals.',
        ['dogs', 'cats', 'medication'],
      ],
      ['Shelter volunteer', 'Lead training and settling new arrivals.', ['dogs', 'cats']],
    ],
    certificates: [
      ['Pet first aid', 'pet_first_aid'],
      ['Dog training foundation', 'other'],
    ],
    praise: [
      'Two winters of walks, and not one missed for snow.',
      'Could give a pill to any cat in the clinic and stay friends with it.',
      'We gave our most frightened dogs to this volunteer first.',
    ],
  },
  elder: {
    roles: [
      ['Home companion', 'Meals, reminders and outings for a man in his nineties.', ['mobility']],
      [
        'Nursing assistant in memory care',
        'Personal care for eight residents.',
        ['dementia', 'personal_care'],
      ],
      [
        'Rehabilitation aide',
        'Safe transfers and daily exercises after surgery.',
        ['mobility', 'personal_care'],
      ],
    ],
    certificates: [
      ['Adult first aid and CPR', 'first_aid'],
      ['Certified nursing assistant', 'nursing'],
      ['Dementia care', 'dementia_care'],
    ],
    praise: [
      'My father said he needed nobody, and then began shaving for the visits.',
      'Residents who knew few faces knew that one.',
      'Careful with every transfer, and firm about the exercises in the kindest way.',
    ],
  },
};
