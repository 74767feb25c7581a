import type { Localized } from './language';

interface Province {
  code: string;
  names: Localized;
}

/** ISO 3166-2 codes, with names from Unicode CLDR 41. */
export const PROVINCES: readonly Province[] = [
  { code: 'AF-BDS', names: { en: 'Badakhshan', fa: 'بدخشان', ps: 'بدخشان' } },
  { code: 'AF-BDG', names: { en: 'Badghis', fa: 'بادغیس', ps: 'بادغیس' } },
  { code: 'AF-BGL', names: { en: 'Baghlan', fa: 'بغلان', ps: 'بغلان' } },
  { code: 'AF-BAL', names: { en: 'Balkh', fa: 'بلخ', ps: 'بلخ' } },
  { code: 'AF-BAM', names: { en: 'Bamyan', fa: 'بامیان', ps: 'بامیان' } },
  { code: 'AF-DAY', names: { en: 'Daykundi', fa: 'دایکندی', ps: 'دایکندي' } },
  { code: 'AF-FRA', names: { en: 'Farah', fa: 'فراه', ps: 'فراه' } },
  { code: 'AF-FYB', names: { en: 'Faryab', fa: 'فاریاب', ps: 'فاریاب' } },
  { code: 'AF-GHA', names: { en: 'Ghazni', fa: 'غزنی', ps: 'غزني' } },
  { code: 'AF-GHO', names: { en: 'Ghor', fa: 'غور', ps: 'غور' } },
  { code: 'AF-HEL', names: { en: 'Helmand', fa: 'هلمند', ps: 'هلمند' } },
  { code: 'AF-HER', names: { en: 'Herat', fa: 'هرات', ps: 'هرات' } },
  { code: 'AF-JOW', names: { en: 'Jowzjan', fa: 'جوزجان', ps: 'جوزجان' } },
  { code: 'AF-KAB', names: { en: 'Kabul', fa: 'کابل', ps: 'کابل' } },
  { code: 'AF-KAN', names: { en: 'Kandahar', fa: 'قندهار', ps: 'کندهار' } },
  { code: 'AF-KAP', names: { en: 'Kapisa', fa: 'کاپیسا', ps: 'کاپیسا' } },
  { code: 'AF-KHO', names: { en: 'Khost', fa: 'خوست', ps: 'خوست' } },
  { code: 'AF-KNR', names: { en: 'Kunar', fa: 'کنر', ps: 'کونړ' } },
  { code: 'AF-KDZ', names: { en: 'Kunduz', fa: 'کندوز', ps: 'کندوز' } },
  { code: 'AF-LAG', names: { en: 'Laghman', fa: 'لغمان', ps: 'لغمان' } },
  { code: 'AF-LOG', names: { en: 'Logar', fa: 'لوگر', ps: 'لوګر' } },
  { code: 'AF-WAR', names: { en: 'Maidan Wardak', fa: 'وردک', ps: 'میدان وردګ' } },
  { code: 'AF-NAN', names: { en: 'Nangarhar', fa: 'ننگرهار', ps: 'ننګرهار' } },
  { code: 'AF-NIM', names: { en: 'Nimruz', fa: 'نیمروز', ps: 'نیمروز' } },
  { code: 'AF-NUR', names: { en: 'Nuristan', fa: 'نورستان', ps: 'نورستان' } },
  { code: 'AF-PIA', names: { en: 'Paktia', fa: 'پکتیا', ps: 'پکتیا' } },
  { code: 'AF-PKA', names: { en: 'Paktika', fa: 'پکتیکا', ps: 'پکتیکا' } },
  { code: 'AF-PAN', names: { en: 'Panjshir', fa: 'پنجشیر', ps: 'پنجشېر' } },
  { code: 'AF-PAR', names: { en: 'Parwan', fa: 'پروان', ps: 'پروان' } },
  { code: 'AF-SAM', names: { en: 'Samangan', fa: 'سمنگان', ps: 'سمنګان' } },
  { code: 'AF-SAR', names: { en: 'Sar-e Pol', fa: 'سرپل', ps: 'سرپل' } },
  { code: 'AF-TAK', names: { en: 'Takhar', fa: 'تخار', ps: 'تخار' } },
  { code: 'AF-URU', names: { en: 'Urozgan', fa: 'اروزگان', ps: 'روزګان' } },
  { code: 'AF-ZAB', names: { en: 'Zabul', fa: 'زابل', ps: 'زابل' } },
];
