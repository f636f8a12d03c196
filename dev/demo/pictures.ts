import type { openPeeps } from '@dicebear/collection';
import sharp from 'sharp';
import { samplePortrait } from '../samples/portrait';
import { nth } from '../dice';
import type { Figure } from './roster';

const LOOKS: Record<Figure, openPeeps.Options> = {
  woman: {
    head: [
      'bun',
      'bun2',
      'long',
      'longAfro',
      'longBangs',
      'longCurly',
      'medium1',
      'medium2',
      'medium3',
      'mediumBangs',
      'mediumBangs2',
      'mediumStraight',
    ],
  },
  'older woman': {
    head: ['grayBun', 'grayMedium'],
    accessories: ['glasses'],
    accessoriesProbability: 60,
  },
  man: {
    head: ['short1', 'short2', 'short4', 'flatTop', 'twists'],
    facialHair: ['full', 'chin'],
    facialHairProbability: 40,
  },
};

export function portraitOf(name: string, figure: Figure): Promise<Buffer> {
  return samplePortrait(name, LOOKS[figure]);
}

function drawn(width: number, height: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

const SCENES = [
  // A kite over a park.
  `<rect width="800" height="800" fill="#cfe9f7"/><circle cx="150" cy="170" r="70" fill="#fcd34d"/>
   <path d="M0 560Q220 440 460 560T800 520V800H0Z" fill="#9bd3a4"/><path d="M0 680Q360 560 800 690V800H0Z" fill="#6cb981"/>
   <rect x="138" y="480" width="24" height="150" fill="#8a5a3b"/><circle cx="150" cy="440" r="86" fill="#3f9463"/>
   <path d="M560 130l80 100-80 130-80-130Z" fill="#f0735a"/><path d="M560 130v230M480 230h160" stroke="#fff" stroke-width="5"/>
   <path d="M560 360Q520 520 380 620" fill="none" stroke="#475569" stroke-width="3"/>`,
  // A lighthouse on the bay.
  `<rect width="800" height="800" fill="#fde7c8"/><circle cx="230" cy="470" r="120" fill="#f9a66c"/>
   <rect y="490" width="800" height="310" fill="#5ba7b8"/><path d="M330 800Q400 540 800 530V800Z" fill="#64748b"/>
   <path d="M560 590l26-320h68l26 320Z" fill="#fff"/><path d="M570 470l6-80h88l6 80Z" fill="#e05a4a"/>
   <rect x="590" y="215" width="60" height="55" fill="#fcd34d"/><path d="M575 215l45-50 45 50Z" fill="#334155"/>
   <path d="M80 570h140M150 640h130" stroke="#fff" stroke-width="7" stroke-linecap="round"/>`,
  // Books and a plant on a shelf.
  `<rect width="800" height="800" fill="#ece4f7"/><rect y="590" width="800" height="210" fill="#c99a6b"/>
   <rect x="110" y="290" width="70" height="300" rx="8" fill="#0f766e"/><rect x="188" y="250" width="56" height="340" rx="8" fill="#f0735a"/>
   <rect x="252" y="320" width="84" height="270" rx="8" fill="#fcd34d"/><rect x="344" y="275" width="60" height="315" rx="8" fill="#5b7fd6"/>
   <path d="M520 460h160l-24 130H544Z" fill="#fff"/><path d="M600 460Q490 380 520 270 610 330 600 460 600 300 700 260 720 390 600 460Z" fill="#3f9463"/>`,
];

export function sceneFor(turn: number): Promise<Buffer> {
  return drawn(800, 800, nth(SCENES, turn));
}

export function adPicture(heading: string, line: string, colour: string): Promise<Buffer> {
  return drawn(
    1080,
    360,
    `<rect width="1080" height="360" fill="${colour}"/>
     <g fill="#fff" font-family="Inter, Helvetica, Arial, sans-serif">
       <circle cx="960" cy="90" r="190" opacity=".14"/><circle cx="860" cy="340" r="120" opacity=".1"/>
       <text x="64" y="170" font-size="68" font-weight="700">${heading}</text>
       <text x="64" y="240" font-size="38">${line}</text>
     </g>`
  );
}
