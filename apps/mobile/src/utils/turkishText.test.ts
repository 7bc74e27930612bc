import { toTurkishTitleCase } from './turkishText';

it.each([
  ['IĞDIR İL ÖZEL İDARESİ', 'Iğdır İl Özel İdaresi'],
  ['ÇEVRE, ŞEHİRCİLİK VE İKLİM', 'Çevre, Şehircilik ve İklim'],
  ['TÜNEL İŞLETMELERİ (İETT)', 'Tünel İşletmeleri (İETT)'],
  ['T.C.DEVLET DEMİRYOLLARI A.Ş.', 'T.C.Devlet Demiryolları A.Ş.'],
  ['Iğdır Valiliği', 'Iğdır Valiliği'],
])('shows %s as %s', (text, expected) => {
  expect(toTurkishTitleCase(text)).toBe(expected);
});
