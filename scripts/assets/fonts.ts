import { readFile } from 'node:fs/promises';

import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import pick from 'lodash/pick';
import subsetFont from 'subset-font';

import { ICON_NAMES } from '@/constants/iconNames';

import { saveAsset } from './assetFiles';
import { CHARACTERS } from './characters';

// What a text engine applies unasked: joining, ligatures, marks and kerning. The optional
// features, such as stylistic sets, would each keep glyphs that are never drawn.
const SHAPING_FEATURES =
  'ccmp locl isol init medi fina rlig rclt calt liga rtlm curs kern mark mkmk'.split(' ');
const TABULAR_DIGITS = 'tnum';

const ICON_CODE_POINTS = pick(ionicons, ICON_NAMES);

const FONTS = [
  {
    name: 'Inter-Regular',
    source: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    characters: CHARACTERS.latinInterface,
  },
  {
    name: 'Inter-Bold',
    source: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
    characters: CHARACTERS.latinInterface,
  },
  {
    name: 'Vazirmatn-Regular',
    source: '@expo-google-fonts/vazirmatn/400Regular/Vazirmatn_400Regular.ttf',
    characters: CHARACTERS.arabicInterface,
  },
  {
    name: 'Vazirmatn-Bold',
    source: '@expo-google-fonts/vazirmatn/700Bold/Vazirmatn_700Bold.ttf',
    characters: CHARACTERS.arabicInterface,
  },
  {
    name: 'NotoNaskhArabic-Bold',
    source: '@expo-google-fonts/noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf',
    characters: CHARACTERS.taughtWords,
  },
  {
    name: 'Icons',
    source: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
    characters: String.fromCodePoint(...ICON_NAMES.map(name => ionicons[name])),
  },
];

export const makeFonts = async () => {
  for (const { name, source, characters } of FONTS) {
    const subset = await subsetFont(await readFile(require.resolve(source)), characters, {
      keepFeatures: [...SHAPING_FEATURES, TABULAR_DIGITS],
      noHinting: true,
    });
    await saveAsset(`fonts/${name}.ttf`, subset);
  }
  await saveAsset('fonts/icons.json', `${JSON.stringify(ICON_CODE_POINTS, null, 2)}\n`);
};
