import type { CareType } from '@tendnest/shared';

/** What each caregiver says of themselves, in the order of the roster: a headline and its bio. */
export const STORIES: Record<CareType, Record<string, string>> = {
  babysitter: {
    'Calm bedtimes and very good blanket forts':
      'I started sitting for neighbours at fifteen, and some of those families still call. I follow your bedtime routine to the letter and text you once everyone is asleep.',
    'Nursing student, free most evenings':
      'I have just finished a term on a children’s ward, so a fever doesn’t rattle me. Lullabies come in Spanish unless you ask otherwise.',
    'Camp counsellor with a bag full of games':
      'Four summers with the under-eights at a lake camp taught me forty games that need no equipment. The kitchen is tidy before you are home.',
    'Date nights, sorted':
      'By day I am an aide in a second-grade room. Stay for dessert: I am a night owl, and I bring my own book.',
    'Homework first, then the fun part':
      'I tutor maths and can make fractions out of any supper. Once the worksheet is done, we fold paper cranes.',
    'Eldest of five, so nothing surprises me':
      'I grew up refereeing in a loud house. Brothers and sisters who squabble usually end up rolling gnocchi together.',
    'Swim teacher who sits in the evenings':
      'I coax nervous beginners into the pool all week, so bath time is easy. Shy children get all the time they need.',
    'Lego engineer and patient goalkeeper':
      'I coach a junior soccer side and build things for fun. Hand me a child with too much energy, and you will get back a sleepy one.',
    'Kitchen-table science, safely':
      'I am working towards a chemistry degree. We make volcanoes, wipe them up, and ask why until lights out.',
    'Children’s librarian who does the voices':
      'I run Saturday story hour and never arrive without three picture books. Reluctant readers are my favourite challenge.',
    'Dance parties, then a quiet wind-down':
      'I teach ballet to four-year-olds. Our evenings start loud and get softer by the quarter hour.',
    'New here, and good with a guitar':
      'I have just moved from Boston, where I looked after my cousins most weekends. I can turn tooth-brushing into a song.',
    'At ease with additional needs':
      'My brother is autistic, and I now assist in a speech clinic. Tell me what works at home and I will do exactly that.',
    'Quiet evenings of drawing and stories':
      'I study illustration. Children dictate a tale, I sketch it, and you find the book on the counter.',
    'Fluent in sign language':
      'Both my parents are Deaf, so I signed before I spoke. Toddlers love being able to ask for more milk.',
    'Late finishes are no trouble':
      'I sit for nurses and chefs, whose shifts never end on time. If yours runs over, one message is enough.',
    'Fussy eaters welcome':
      'I cook in a school kitchen and know how to make broccoli negotiable. Allergies get my full attention.',
    'Scout leader, prepared for most things':
      'I have taken a dozen seven-year-olds camping in the rain. An evening indoors with two of them is a treat.',
  },
  nanny: {
    'Career nanny, newborn to school age':
      'I stayed with my last family from the week their daughter came home until she started school. Our days have a rhythm: outside in the morning, a home-cooked lunch, a nap, then books.',
    'Bilingual days full of songs and parks':
      'I speak Spanish with the children from breakfast on, and most answer back within a season. Each evening you get a note of meals, naps and the funniest thing they said.',
    'Steady routines and muddy boots':
      'I led a forest kindergarten for many years. There is no bad weather, and babies sleep beautifully in it.',
    'Gentle care for babies and toddlers':
      'I ran the baby room of a small daycare, where I learned to read a tired face early. I am glad to help with weaning and first naps in the cot.',
    'Former preschool teacher':
      'I left the classroom to give one family my whole attention. We count stairs, sort socks and learn without noticing.',
    'Montessori-trained and unhurried':
      'I let children do things for themselves, even when the shoes take ten minutes. Expect a small person who wants to pour the milk.',
    'Twins are my speciality':
      'I have seen three pairs through their first two years. Getting both to nap at once is a craft, and I am proud of it.',
    'School runs, clubs and supper':
      'I keep three timetables in my head and two booster seats in my car. Kit bags are packed the night before.',
    'Support for brand-new parents':
      'I trained as a postnatal doula before I became a nanny. I will never tell you how to raise your baby, only how the day went.',
    'Soup on the stove and clean laundry':
      'I come from a family of cooks and cannot sit still during a nap. The children help knead the bread.',
    'Thirty years of other people’s children':
      'Some of my first charges now send me photos of their own. I have seen every phase, and all of them pass.',
    'Early years graduate, ready to start':
      'I finished my placements this spring and am looking for my first long post. I ask a lot of questions and write the answers down.',
    'Music from the first months':
      'I taught piano in Lviv. We clap, hum and bang saucepans, and stop well before the neighbours mind.',
    'Happy in a nanny share':
      'For four years I looked after two families’ toddlers together. They learned to take turns, and so did the parents.',
    'Big feelings, calmly handled':
      'I studied child psychology and find two-year-olds wonderful. A tantrum in the shop does not embarrass me.',
    'Early starts suit me':
      'I am the one who can be at your door before the first ferry. Mornings with me are slow, fed and on time.',
  },
  pet: {
    'Long walks and a photo from every one':
      'I grew up on a farm with dogs, barn cats and one opinionated goat. I walk one household at a time, and towel every paw at the door.',
    'Vet technician, happy to give medicines':
      'I work three days a week at an animal clinic. Pills, insulin and special diets are no trouble, and I write down every dose.',
    'Good with nervous rescues':
      'At the shelter I take the ones who hide at the back. On a first visit I mostly sit on the floor and wait.',
    'Cats decide they like me':
      'I have fostered thirty kittens and kept only two. Your plants get watered while the cat inspects me.',
    'Trail runs for dogs who never tire':
      'I train for marathons and like company. Huskies and collies come home ready for the sofa.',
    'Puppy visits, with the mop':
      'I know the first months are mostly puddles and teeth. I keep to your commands so that the training sticks.',
    'Loose-lead walking, patiently taught':
      'I assist at an obedience class on Sundays. Dogs who bark at other dogs get the quiet streets.',
    'Slow strolls for grey muzzles':
      'I retired from the post office and missed the dogs on my round. Old friends may sniff for as long as they like.',
    'Rabbits, parrots and other small clients':
      'I studied zoology and am not put off by crickets in the fridge. Hutches and tanks are left spotless.',
    'Big dogs are my size':
      'I have shared my home with two mastiffs. I am strong on the lead and soft everywhere else.',
    'Beach mornings, rinsed and dried':
      'I know which sands allow dogs in which month. I used to be a groomer, so none of it comes home.',
    'Lunchtime drop-ins near the centre':
      'I translate from home and need a reason to go outside. A walk at noon suits us both.',
    'Hens, hounds and whole smallholdings':
      'I keep bees and six chickens. Go away for the weekend, and I will count everybody in at dusk.',
  },
  elder: {
    'Retired nurse and good company':
      'I worked for many years on a rehabilitation ward. I help only as much as is wanted, and I always ask first.',
    'Unhurried help at home':
      'I came to this work after caring for my own grandmother. I cook proper meals, keep the pill box in order and tell the family what I notice.',
    'Errands, appointments and a game of cribbage':
      'I drove an ambulance before my knees objected. I take notes at the doctor’s and lose at cards with good grace.',
    'Experienced with memory loss':
      'After two decades in a memory care home, I prefer one person at a time. Old songs in French often reach where questions cannot.',
    'Support after a hospital stay':
      'I have helped many people back onto their feet after a new hip. We do the exercises, even the dull ones.',
    'Washing and dressing, with dignity':
      'I was a ward assistant and before that a hairdresser. People feel more like themselves when they look it.',
    'A steady arm and a toolbox':
      'I spent my working life on boats. While the kettle boils I will fix the loose rail on the stairs.',
    'Home cooking for small appetites':
      'I ran a care home’s kitchen and know diabetic and soft diets well. Nobody should have to eat lunch alone.',
    'Updates for family who live far away':
      'My own mother is in Nairobi, so I know what it is to wonder. You hear from me after every visit.',
    'Respite, so that you can rest':
      'I nursed my husband through Parkinson’s. Take the afternoon: I know where the hard parts are.',
    'Keeping people walking':
      'I trained as a physiotherapist’s aide. We start with the garden gate and work up to the corner shop.',
    'Reading aloud and writing letters':
      'I am a pharmacy student who likes listening. I can also make the tablet ring the grandchildren.',
    'Gentle evenings and a settled night':
      'I volunteer at a hospice and am comfortable with quiet. Supper, tablets and the doors locked by nine.',
  },
};
