import { keepsQuantities } from "../quantities";

type Pair = [source: string, from: string, translation: string, to: string];

test.each<Pair>([
  ["Faltan 447,90 €", "es", "€447.90 is missing", "en"],
  ["Faltan 447,90 €", "es", "447,90 € is missing", "en"],
  ["1.250 lanches", "pt", "1,250 snacks", "en"],
  ["1,250.50 in all", "en", "1 250,50 en tout", "fr"],
  ["at 5pm", "en", "às 17:00", "pt"],
  ["at 5pm", "en", "às 5 da tarde", "pt"],
  ["às 14h30", "pt", "at 2:30 p.m.", "en"],
  ["at 12am", "en", "à 0h", "fr"],
  ["R$ 12 mil", "pt", "R$ 12,000", "en"],
  ["20 euros", "es", "€20", "en"],
  ["الطاولة ١٢", "ar", "table 12", "en"],
  ["the 1st floor", "en", "o primeiro andar", "pt"],
  ["twenty cups", "en", "20 copos", "pt"],
])("%j (%s) may become %j", (...pair) => expect(keepsQuantities(...pair)).toBe(true));

test.each<Pair>([
  ["Faltan 447,90 €", "es", "47.90 € is missing", "en"],
  ["Faltan 447,90 €", "es", "447.90 is missing", "en"],
  ["R$ 50", "pt", "$50", "en"],
  ["$50", "en", "US $ 50", "pt"],
  ["50 reais", "pt", "50 dollars", "en"],
  ["1.250 lanches", "pt", "1.250 snacks", "en"],
  ["at 5pm", "en", "às 5h", "pt"],
  ["a las 8", "es", "at 8 am", "en"],
  ["a las 8", "es", "at 8 pm", "en"],
  ["keep at -18°C", "en", "manter a 18°C", "pt"],
  ["165°F", "en", "165°C", "pt"],
  ["15% off", "en", "15 de desconto", "pt"],
  ["code 4821", "en", "código 4.821", "pt"],
  ["2 boxes", "en", "2 caixas de 2", "pt"],
  ["3 and 3", "en", "3", "pt"],
])("%j (%s) must not become %j", (...pair) => expect(keepsQuantities(...pair)).toBe(false));
