export const FAKE_GBIF_BASE_URL = 'https://api.gbif.test';

export const BACKBONE_CHECKLIST_KEY = 'd7dddbf4-2cf0-4f39-9b2a-bb099caae36c';
export const COL_CHECKLIST_KEY = '7ddf754f-d193-4cc9-b351-99906754a03b';

export const KINGDOM_KEYS: Partial<Record<string, { backbone: number; col: string }>> = {
  Animalia: { backbone: 1, col: 'N' },
  Chromista: { backbone: 4, col: 'C' },
  Fungi: { backbone: 5, col: 'F' },
  Plantae: { backbone: 6, col: 'P' },
};

export const LICENSE_URLS = {
  CC0_1_0: 'http://creativecommons.org/publicdomain/zero/1.0/legalcode',
  CC_BY_4_0: 'http://creativecommons.org/licenses/by/4.0/legalcode',
  CC_BY_NC_4_0: 'http://creativecommons.org/licenses/by-nc/4.0/legalcode',
};

export const RED_LIST_CATEGORY_NAMES: Record<string, string> = {
  EX: 'EXTINCT',
  EW: 'EXTINCT_IN_THE_WILD',
  CR: 'CRITICALLY_ENDANGERED',
  EN: 'ENDANGERED',
  VU: 'VULNERABLE',
  NT: 'NEAR_THREATENED',
  LC: 'LEAST_CONCERN',
  DD: 'DATA_DEFICIENT',
  NE: 'NOT_EVALUATED',
};

export const BASES_OF_RECORD = [
  'HUMAN_OBSERVATION',
  'MACHINE_OBSERVATION',
  'OBSERVATION',
  'PRESERVED_SPECIMEN',
  'FOSSIL_SPECIMEN',
  'LIVING_SPECIMEN',
  'MATERIAL_SAMPLE',
  'MATERIAL_CITATION',
  'OCCURRENCE',
  'LITERATURE',
  'UNKNOWN',
];
