import { foldText } from "@business-messaging/contract";

/** What people and HR systems call each column. Case, accents, spaces and punctuation do not matter. */
const headings = {
  email:
    "email, mail, email address, work email, business email, company email, primary email, correo, correo electrónico, courriel, adresse email, email adresse, endereço de email, электронная почта, 邮箱, 电子邮件, địa chỉ email, ईमेल, ईमेल पता, البريد الإلكتروني",
  name: "name, full name, display name, employee name, staff name, nombre completo, nom complet, nome completo, vollständiger name, фио, 姓名, tên, họ tên, họ và tên, नाम, الاسم",
  firstName: "first name, given name, forename, nombre, nombres, prénom, nome, vorname, имя",
  lastName:
    "last name, family name, surname, apellido, apellidos, nom, nom de famille, sobrenome, nachname, фамилия",
  roles:
    "role, roles, role names, job, job role, job title, position, rol, puesto, cargo, poste, fonction, função, funções, rolle, rollen, puestos, роли, должность, 岗位, vai trò, भूमिकाएँ, الأدوار",
  location:
    "location, location name, work location, store, site, branch, restaurant, ubicación, tienda, sucursal, lieu, magasin, local, loja, standort, filiale, unidade, объект, 地点, địa điểm, जगह, الفرع",
  department:
    "department, department name, dept, departamento, département, abteilung, service, setor, отдел, 部门, bộ phận, विभाग, القسم",
  language:
    "language, lang, locale, default language, preferred language, language code, idioma, lengua, langue, língua, sprache, язык, 语言, ngôn ngữ, भाषा, اللغة",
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
