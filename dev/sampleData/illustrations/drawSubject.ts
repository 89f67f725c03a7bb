import { icons } from '@iconify-json/noto';
import { range } from 'es-toolkit';

import type {
  BirdSubject,
  ButterflySubject,
  FlowerSubject,
  MushroomSubject,
  Subject,
} from './subjects';

const LEAF_COLOR = '#4E8F4A';

function drawLeaf(x: number, y: number, angle: number, scale = 1): string {
  return `<path transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})" d="M0 0Q9-9 24 0Q9 8 0 0Z" fill="${LEAF_COLOR}"/>`;
}

function drawBird(bird: BirdSubject): string {
  const { back, breast, belly, crown, cheek, wing, wingBar = wing, face } = bird;
  const { beak = '#3A3633', beakLength = 10 } = bird;
  const outline =
    'M22 38C22 24 32 16 44 16C57 16 64 25 68 36C80 44 94 60 102 80C94 94 78 101 62 100C38 98 22 82 21 58C21 50 22 44 22 38Z';
  return `
    <path d="M-90 130Q10 108 60 113T220 96" fill="none" stroke="#75563C" stroke-width="6" stroke-linecap="round"/>
    ${drawLeaf(6, 114, -130)}${drawLeaf(112, 112, 40)}${drawLeaf(128, 108, -50)}${drawLeaf(-12, 118, 110)}
    <path d="M55 97L52 111M47 112L57 111M68 97L67 112M62 112L72 113" stroke="#6B5142" stroke-width="2.2" stroke-linecap="round"/>
    <path d="M88 70L130 92Q129 99 122 101L84 88Z" fill="${wing}"/>
    <path d="M24 33L${23 - beakLength} 39L24 42Z" fill="${beak}"/>
    <clipPath id="body"><path d="${outline}"/></clipPath>
    <g clip-path="url(#body)">
      <path d="${outline}" fill="${belly}"/>
      <ellipse cx="32" cy="54" rx="27" ry="26" fill="${breast}"/>
      <path d="M52 20L110 30V84Q70 76 52 50Z" fill="${back}"/>
      <path d="M18 38V10H72L67 38Q60 50 50 47Z" fill="${crown}"/>
      <ellipse cx="41" cy="42" rx="15" ry="9.5" fill="${cheek}"/>
      ${face ? `<ellipse cx="22" cy="40" rx="11" ry="15" fill="${face}"/>` : ''}
    </g>
    <path d="M52 56C58 42 84 50 108 86C84 88 48 80 52 56Z" fill="${wing}"/>
    <path d="M61 71Q71 68 74 57" fill="none" stroke="${wingBar}" stroke-width="4" stroke-linecap="round"/>
    <path d="M72 75L96 83M77 69L97 80M80 64L94 75" stroke="#FFF" stroke-opacity=".22" stroke-linecap="round"/>
    <circle cx="36" cy="33" r="3.4" fill="#16171B" stroke="#FFF" stroke-opacity=".55" stroke-width=".8"/>
    <circle cx="35" cy="32" r="1" fill="#FFF"/>`;
}

function drawButterfly({ wing, margin, band, spots }: ButterflySubject): string {
  const rightHalf = `
    <g fill="${wing}" stroke="${margin}" stroke-width="3.5" stroke-linejoin="round">
      <path d="M2 62C20 58 46 62 47 80C47 98 30 110 18 105C7 99 3 80 2 62Z"/>
      <path d="M2 56C12 32 38 16 60 18C66 30 56 56 46 66C32 67 14 65 2 62Z"/>
    </g>
    <path d="M26 33Q36 44 43 59M41 82Q36 96 22 99" fill="none" stroke="${band}" stroke-width="7" stroke-linecap="round"/>
    <path d="M4 58L56 24M4 60L52 48M4 64L42 80M4 66L24 100" stroke="${margin}" stroke-opacity=".35" stroke-width=".8"/>
    <g fill="${spots}"><circle cx="45" cy="29" r="3.4"/><circle cx="54" cy="26" r="2"/><circle cx="53" cy="37" r="2.4"/></g>
    <path d="M1 42Q4 26 14 20" fill="none" stroke="#2A2226" stroke-width="1.2"/><circle cx="14" cy="20" r="1.7" fill="#2A2226"/>`;
  return `
    <g transform="translate(64 0) rotate(-12 0 64)">
      ${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>
      <ellipse cy="68" rx="4" ry="23" fill="#2A2226"/><circle cy="44" r="4.4" fill="#2A2226"/>
    </g>`;
}

function drawFlower({ petal, petalEdge, center, petalCount }: FlowerSubject): string {
  const petalWidth = Math.min(27, 92 / petalCount);
  const petals = range(petalCount).map(
    (index) =>
      `<ellipse transform="rotate(${15 + (index * 360) / petalCount})" cy="-23" rx="${petalWidth}" ry="21"/>`,
  );
  const stamens = range(12).map(
    (index) => `<circle transform="rotate(${index * 30})" cy="-8" r="1.1"/>`,
  );
  return `
    <path d="M64 50Q72 110 60 190" fill="none" stroke="${LEAF_COLOR}" stroke-width="4"/>
    ${drawLeaf(66, 126, -35, 1.7)}${drawLeaf(65, 138, -150, 1.6)}
    <g transform="translate(64 52)">
      <g fill="${petal}" stroke="${petalEdge}">${petals.join('')}</g>
      <circle r="12" fill="${center}"/><g fill-opacity=".18">${stamens.join('')}</g>
    </g>`;
}

function drawMushroom({ cap, stem, stemWidth, spots = 'none' }: MushroomSubject): string {
  const fruitBody = `
    <path d="M${-stemWidth * 0.75} -62Q${-stemWidth} -30 ${-stemWidth * 1.3} -6Q0 6 ${stemWidth * 1.3} -6Q${stemWidth} -30 ${stemWidth * 0.75} -62Z" fill="${stem}"/>
    <ellipse cy="-63" rx="44" ry="8" fill="${stem}"/><ellipse cy="-63" rx="44" ry="8" fill-opacity=".16"/>
    <path d="M-48-64C-46-92-22-108 0-108S46-92 48-64Q0-72-48-64Z" fill="${cap}"/>
    <path d="M-36-78Q-28-96-10-101" fill="none" stroke="#FFF" stroke-opacity=".22" stroke-width="4" stroke-linecap="round"/>
    <g fill="${spots}">
      <circle cx="-26" cy="-79" r="4"/><circle cx="-9" cy="-94" r="4.6"/><circle cx="2" cy="-78" r="3.4"/>
      <circle cx="17" cy="-94" r="3.6"/><circle cx="28" cy="-78" r="4.6"/>
    </g>`;
  return `
    <ellipse cx="68" cy="125" rx="52" ry="6" fill-opacity=".12"/>
    <g transform="translate(54 126) rotate(-4)">${fruitBody}</g>
    <g transform="translate(102 128) rotate(10) scale(.46)">${fruitBody}</g>`;
}

function drawEmoji(name: string): string {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`@iconify-json/noto has no icon named ${name}`);
  return `<g transform="translate(6 8) scale(.9)">${icon.body}</g>`;
}

/** Returns SVG elements centered in a 128 x 128 box. A branch or a stem can extend beyond it. */
export function drawSubject(subject: Subject): string {
  switch (subject.type) {
    case 'bird':
      return drawBird(subject);
    case 'butterfly':
      return drawButterfly(subject);
    case 'flower':
      return drawFlower(subject);
    case 'mushroom':
      return drawMushroom(subject);
    case 'emoji':
      return drawEmoji(subject.name);
  }
}
