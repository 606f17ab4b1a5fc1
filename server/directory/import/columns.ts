import { foldText } from "@business-messaging/contract";

/** What people and HR systems call each column. Case, accents, spaces and punctuation do not matter. */
const headings = {
  email:
    "email, mail, email address, work email, business email, company email, primary email, correo, correo electrónico, courriel, adresse email, email adresse, endereço de email",
  name: "name, full name, display name, employee name, staff name, nombre completo, nom complet, nome completo, vollständiger name",
  firstName: "first name, given name, forename, nombre, nombres, prénom, nome, vorname",
  lastName: "last name, family name, surname, apellido, apellidos, nom, nom de famille, sobrenome, nachname",
  roles:
    "role, roles, role names, job, job role, job title, position, rol, puesto, cargo, poste, fonction, função, funções, rolle, rollen",
  location:
    "location, location name, work location, store, site, branch, restaurant, ubicación, tienda, sucursal, lieu, magasin, local, loja, standort, filiale",
  department: "department, department name, dept, departamento, département, abteilung",
  language:
    "language, lang, locale, default language, preferred language, language code, idioma, lengua, langue, língua, sprache",
};
export type ColumnName = keyof typeof headings;

const headingKey = (heading: string): string =>
  foldText(heading.slice(0, 200).replace(/\([^()]*\)/g, "")).replace(/[^\p{L}\p{N}]/gu, "");

const columnsByHeading = new Map(
  Object.entries(headings).flatMap(([column, list]) =>
    list.split(",").map((heading) => [headingKey(heading), column as ColumnName] as const),
  ),
);

export function columnNamed(heading: string): ColumnName | undefined {
  return columnsByHeading.get(headingKey(heading));
}
