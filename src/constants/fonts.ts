import icons from '../../assets/fonts/Icons.ttf';
import latinBold from '../../assets/fonts/Inter-Bold.ttf';
import latin from '../../assets/fonts/Inter-Regular.ttf';
import naskh from '../../assets/fonts/NotoNaskhArabic-Bold.ttf';
import arabicBold from '../../assets/fonts/Vazirmatn-Bold.ttf';
import arabic from '../../assets/fonts/Vazirmatn-Regular.ttf';

/** Each key is a font family. Android cannot pick a weight within one, so bold is a family too. */
export const FONTS = { latin, latinBold, arabic, arabicBold, naskh, icons };

export type FontFamily = keyof typeof FONTS;
