import type { CareType, PersonalityTrait } from '@tendnest/shared';

/** What caregivers in one line of work say about themselves, and when they work. */
interface Trade {
  headlines: string[];
  backgrounds: string[];
  habits: string[];
  traits: PersonalityTrait[];
  lowestRate: number;
  alsoOffers: CareType;
  hours: [from: number, to: number];
}

export const TRADES: Record<CareType, Trade> = {
  babysitter: {
    headlines: [
      'Calm bedtimes and very good blanket forts',
      'Nursing student, free most evenings',
      'Camp counsellor with a bag full of games',
      'Date nights, sorted',
      'Eldest of five, so nothing surprises me',
      'Homework first, then the fun part',
      'Swim teacher who sits in the evenings',
    ],
    backgrounds: [
      'I started sitting for neighbours at fifteen, and some of those families still call.',
      'By day I am a classroom aide in a second-grade room.',
      'I am studying for a nursing degree and have just finished a term on a children’s ward.',
      'I have run the under-eights group at a lake camp for four summers.',
      'I grew up in a loud house with four younger siblings.',
    ],
    habits: [
      'I follow your bedtime routine to the letter and text you once everyone is asleep.',
      'I bring a craft for each visit, and the kitchen is tidy before you are home.',
      'Screens stay off unless you say otherwise. We cook, build and read instead.',
      'Shy children get all the time they need. I let them show me around first.',
    ],
    traits: ['playful', 'patient', 'creative', 'energetic', 'musical', 'calm'],
    lowestRate: 17,
    alsoOffers: 'nanny',
    hours: [14, 23],
  },
  nanny: {
    headlines: [
      'Career nanny, newborn to school age',
      'Bilingual days full of songs and parks',
      'Former preschool teacher',
      'Steady routines and muddy boots',
      'Twins are my speciality',
      'Montessori-trained, outdoors in any weather',
      'Gentle care for babies and toddlers',
    ],
    backgrounds: [
      'I stayed with my last family from the week their daughter came home until she started school.',
      'I taught preschool before choosing to work with one family at a time.',
      'I trained in early childhood education and have been a full-time nanny since.',
      'I have helped three sets of twins through their first two years.',
      'I ran the baby room of a small daycare, where I learned to read a tired face early.',
    ],
    habits: [
      'Our days have a rhythm: outside in the morning, a home-cooked lunch, a nap, then books.',
      'You get a short note each evening with meals, naps and the funniest thing they said.',
      'I know every library story hour in town, and I look after the children’s laundry and meals.',
      'I let children do things for themselves, even when the shoes take ten minutes.',
    ],
    traits: ['organised', 'gentle', 'outdoorsy', 'loves_cooking', 'patient', 'creative'],
    lowestRate: 22,
    alsoOffers: 'babysitter',
    hours: [7, 19],
  },
  pet: {
    headlines: [
      'Long walks and a photo from every one',
      'Vet technician, happy to give medicines',
      'Good with nervous rescues',
      'Cats decide they like me',
      'Trail runs for dogs who never tire',
    ],
    backgrounds: [
      'I work three days a week at an animal clinic.',
      'I have fostered more than twenty dogs and kept only two.',
      'I volunteer at the shelter, mostly with the animals that hide at the back.',
      'I grew up on a farm with dogs, barn cats and one opinionated goat.',
    ],
    habits: [
      'I walk one household at a time, and towel every paw at the door.',
      'You get photos, a note on meals and the route we took.',
      'Pills, insulin and special diets are no trouble. I write down every dose.',
    ],
    traits: ['outdoorsy', 'calm', 'energetic', 'gentle', 'organised'],
    lowestRate: 15,
    alsoOffers: 'babysitter',
    hours: [8, 20],
  },
  elder: {
    headlines: [
      'Retired nurse and good company',
      'Unhurried help at home',
      'Experienced with memory loss',
      'Errands, appointments and a game of cribbage',
      'Support after a hospital stay',
    ],
    backgrounds: [
      'I worked for many years on a rehabilitation ward.',
      'I came to this work after caring for my own grandmother.',
      'I was a nursing assistant in a memory care home, and now prefer one person at a time.',
      'I have helped many people get back on their feet after a new hip or knee.',
    ],
    habits: [
      'I help only as much as is wanted, and I always ask first.',
      'I cook proper meals, keep the pill box in order and tell the family what I notice.',
      'A short walk, the crossword and a long talk make a good morning.',
    ],
    traits: ['patient', 'good_listener', 'calm', 'loves_cooking', 'chatty', 'gentle'],
    lowestRate: 24,
    alsoOffers: 'pet',
    hours: [8, 18],
  },
};

export const PASTIMES = [
  'On days off you will find me on the ferry with a book.',
  'I sing in a community choir.',
  'I bake too much and share most of it.',
  'I keep a small garden plot and lose to the slugs every year.',
  'In winter I ski, and in summer I swim in the bay.',
  'I am slowly learning the fiddle.',
  'I am training for my first half marathon.',
];
