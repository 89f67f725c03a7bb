export interface BirdSubject {
  type: 'bird';
  back: string;
  breast: string;
  belly: string;
  crown: string;
  cheek: string;
  wing: string;
  wingBar?: string;
  /** The forehead and the throat. Defaults to the breast color on the throat alone. */
  face?: string;
  beak?: string;
  beakLength?: number;
}

export interface ButterflySubject {
  type: 'butterfly';
  wing: string;
  margin: string;
  band: string;
  spots: string;
}

export interface FlowerSubject {
  type: 'flower';
  petal: string;
  petalEdge: string;
  center: string;
  petalCount: number;
}

export interface MushroomSubject {
  type: 'mushroom';
  cap: string;
  stem: string;
  stemWidth: number;
  spots?: string;
}

interface EmojiSubject {
  type: 'emoji';
  /** An icon name in @iconify-json/noto. */
  name: string;
}

export type Subject =
  BirdSubject | ButterflySubject | FlowerSubject | MushroomSubject | EmojiSubject;

const EMOJI_NAMES = {
  'Anas platyrhynchos': 'duck',
  'Cygnus olor': 'swan',
  'Otus scops': 'owl',
  'Erinaceus europaeus': 'hedgehog',
  'Sciurus vulgaris': 'chipmunk',
  'Vulpes vulpes': 'fox',
  'Meles meles': 'badger',
  'Capreolus capreolus': 'deer',
  'Oryctolagus cuniculus': 'rabbit',
  'Pipistrellus pipistrellus': 'bat',
  'Testudo hermanni': 'turtle',
  'Podarcis muralis': 'lizard',
  'Hierophis viridiflavus': 'snake',
  'Hyla intermedia': 'frog',
  'Apis mellifera': 'honeybee',
  'Coccinella septempunctata': 'lady-beetle',
  'Cetonia aurata': 'beetle',
  'Gryllus campestris': 'cricket',
  'Crematogaster scutellaris': 'ant',
  'Araneus diadematus': 'spider',
  'Euscorpius italicus': 'scorpion',
  'Cornu aspersum': 'snail',
  'Fragaria vesca': 'strawberry',
  'Trifolium repens': 'shamrock',
  'Olea europaea': 'olive',
  'Quercus ilex': 'deciduous-tree',
  'Castanea sativa': 'chestnut',
  'Laurus nobilis': 'herb',
  'Anacamptis pyramidalis': 'hyacinth',
  'Abies alba': 'evergreen-tree',
};

/** Illustration subjects by canonical name. A species that is missing here has no photo. */
// prettier-ignore
export const SUBJECTS: Partial<Record<string, Subject>> = {
  ...Object.fromEntries(Object.entries(EMOJI_NAMES).map(([species, name]) => [species, { type: 'emoji', name }])),

  'Turdus merula': { type: 'bird', back: '#2B2D33', breast: '#33353C', belly: '#3B3D45', crown: '#2B2D33', cheek: '#33353C', wing: '#1D1F24', beak: '#F5A623', beakLength: 13 },
  'Erithacus rubecula': { type: 'bird', back: '#94744C', breast: '#EE7330', belly: '#F6EFE2', crown: '#94744C', cheek: '#EE7330', wing: '#755937', face: '#EE7330' },
  'Parus major': { type: 'bird', back: '#869B4B', breast: '#F2D044', belly: '#F6DF72', crown: '#22252B', cheek: '#FFFFFF', wing: '#5B7286', wingBar: '#FFFFFF', face: '#22252B' },
  'Cyanistes caeruleus': { type: 'bird', back: '#96B36A', breast: '#F5D94E', belly: '#F8E788', crown: '#3E8FD6', cheek: '#FFFFFF', wing: '#3379BE', wingBar: '#FFFFFF', beakLength: 7 },
  'Passer domesticus': { type: 'bird', back: '#96603A', breast: '#CFC8BC', belly: '#E6E0D5', crown: '#84807C', cheek: '#F1EDE5', wing: '#74452A', wingBar: '#F4EDE0', face: '#3A3532' },
  'Carduelis carduelis': { type: 'bird', back: '#B58D5E', breast: '#D9B98C', belly: '#FAF5EA', crown: '#22252B', cheek: '#FFFFFF', wing: '#22252B', wingBar: '#F8CE22', face: '#D92D2D', beak: '#E3C3A8' },
  'Fringilla coelebs': { type: 'bird', back: '#8C5F3E', breast: '#D68A6C', belly: '#EDCBB8', crown: '#6F8CA8', cheek: '#CC7855', wing: '#33353C', wingBar: '#FFFFFF' },
  'Hirundo rustica': { type: 'bird', back: '#213A70', breast: '#F4E6D2', belly: '#FBF4E8', crown: '#213A70', cheek: '#2C4A88', wing: '#17284F', face: '#B2432B', beakLength: 7 },
  'Sylvia atricapilla': { type: 'bird', back: '#8B897C', breast: '#C6C6C2', belly: '#E8E7E2', crown: '#22252B', cheek: '#B9BBBA', wing: '#6D6A5C' },
  'Alcedo atthis': { type: 'bird', back: '#1BB3D6', breast: '#EE8430', belly: '#F4A04E', crown: '#137FA8', cheek: '#EE8430', wing: '#11688F', wingBar: '#6FDCEE', beakLength: 24 },
  'Merops apiaster': { type: 'bird', back: '#D79A3C', breast: '#35B5B0', belly: '#7AD3C6', crown: '#A3512B', cheek: '#F8D53C', wing: '#2C8A6E', wingBar: '#B8622F', beakLength: 21 },
  'Streptopelia turtur': { type: 'bird', back: '#A98F7B', breast: '#D9B4B2', belly: '#F5EDE6', crown: '#9BA5B5', cheek: '#C7BCC2', wing: '#C47B3A', wingBar: '#4A3A30', beakLength: 8 },

  'Vanessa atalanta': { type: 'butterfly', wing: '#33262A', margin: '#221A1E', band: '#EC5428', spots: '#FFFFFF' },
  'Papilio machaon': { type: 'butterfly', wing: '#F8E27C', margin: '#2A2730', band: '#3D3A48', spots: '#F8E27C' },
  'Polyommatus icarus': { type: 'butterfly', wing: '#6B8DF0', margin: '#3A4A9A', band: '#8FAAF7', spots: '#E8EEFF' },
  'Pieris rapae': { type: 'butterfly', wing: '#FFFDF2', margin: '#C9C8B8', band: '#F3F0D6', spots: '#4A4A4A' },

  'Bellis perennis': { type: 'flower', petal: '#FFFFFF', petalEdge: '#E9D5DF', center: '#F6C127', petalCount: 20 },
  'Papaver rhoeas': { type: 'flower', petal: '#E93D2B', petalEdge: '#C22A20', center: '#2B2430', petalCount: 4 },
  'Cichorium intybus': { type: 'flower', petal: '#86A3F2', petalEdge: '#6583DB', center: '#4A5CB8', petalCount: 14 },
  'Taraxacum officinale': { type: 'flower', petal: '#FBCE26', petalEdge: '#E8AB12', center: '#F2A812', petalCount: 28 },
  'Malva sylvestris': { type: 'flower', petal: '#CF7AD0', petalEdge: '#9C419F', center: '#F7E8F5', petalCount: 5 },
  'Rosa canina': { type: 'flower', petal: '#FBD0DC', petalEdge: '#EE9DB6', center: '#F4C63D', petalCount: 5 },

  'Amanita muscaria': { type: 'mushroom', cap: '#DE3526', stem: '#FAF4E6', stemWidth: 8, spots: '#FFF8EA' },
  'Boletus edulis': { type: 'mushroom', cap: '#96592F', stem: '#EBDBBB', stemWidth: 16 },
  'Amanita caesarea': { type: 'mushroom', cap: '#F27A1E', stem: '#F8D766', stemWidth: 9 },
  'Macrolepiota procera': { type: 'mushroom', cap: '#E8D7BA', stem: '#C4A988', stemWidth: 5, spots: '#8C6544' },
  'Laccaria amethystina': { type: 'mushroom', cap: '#8552AE', stem: '#A47DC6', stemWidth: 5 },
};
