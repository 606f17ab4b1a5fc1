import {
  areaSchema,
  departmentSchema,
  locationSchema,
  roleSchema,
  type AdminDepartment,
  type Area,
  type Location,
  type Role,
} from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordsPage } from "@/components/admin";
import { namesIn, optionsOf, peopleSource } from "@/core/admin/options";
import { useFormat } from "@/core/i18n";
import { useDirectory } from "@/hooks/useDirectory";

export function RolesScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  return (
    <RecordsPage<Role>
      url="/admin/roles"
      addLabel={t("roles.add")}
      empty={{ icon: "ribbon-outline", title: t("roles.empty"), hint: t("roles.emptyHint") }}
      columns={[
        { label: t("name"), text: (role) => role.name, share: 2 },
        { label: t("roles.rank"), text: (role) => format.number(role.rank), labelled: true },
      ]}
      editor={{
        schema: roleSchema,
        canDelete: true,
        valuesOf: (role) => ({ name: role?.name ?? "", rank: role?.rank ?? 1 }),
        fields: () => [
          { kind: "text", name: "name", label: t("name") },
          { kind: "number", name: "rank", label: t("roles.rank"), hint: t("roles.rankHint") },
        ],
      }}
    />
  );
}

export function AreasScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  const locations = useDirectory()?.locations ?? [];
  const locationsIn = ({ id }: Area): string =>
    format.list(locations.filter(({ areaId }) => areaId === id).map(({ name }) => name));
  return (
    <RecordsPage<Area>
      url="/admin/areas"
      addLabel={t("areas.add")}
      empty={{ icon: "map-outline", title: t("areas.empty"), hint: t("areas.emptyHint") }}
      columns={[
        { label: t("name"), text: (area) => area.name },
        { label: t("pages.locations.title"), text: locationsIn, share: 2 },
      ]}
      editor={{
        schema: areaSchema,
        canDelete: true,
        valuesOf: (area) => ({ name: area?.name ?? "" }),
        fields: () => [{ kind: "text", name: "name", label: t("name"), hint: t("areas.nameHint") }],
      }}
    />
  );
}

export function LocationsScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const areas = useDirectory()?.areas;
  return (
    <RecordsPage<Location>
      url="/admin/locations"
      addLabel={t("locations.add")}
      empty={{ icon: "storefront-outline", title: t("locations.empty"), hint: t("locations.emptyHint") }}
      columns={[
        { label: t("name"), text: (location) => location.name },
        { label: t("locations.area"), text: ({ areaId }) => namesIn(areas, [areaId]).join() },
      ]}
      editor={{
        schema: locationSchema,
        canDelete: true,
        valuesOf: (location) => ({ name: location?.name ?? "", areaId: location?.areaId ?? null }),
        fields: () => [
          { kind: "text", name: "name", label: t("name") },
          {
            kind: "one",
            name: "areaId",
            label: t("locations.area"),
            hint: t("locations.areaHint"),
            options: optionsOf(areas),
            optional: true,
          },
        ],
      }}
    />
  );
}

export function DepartmentsScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  const locations = useDirectory()?.locations;
  return (
    <RecordsPage<AdminDepartment>
      url="/admin/departments"
      addLabel={t("departments.add")}
      empty={{ icon: "briefcase-outline", title: t("departments.empty"), hint: t("departments.emptyHint") }}
      columns={[
        { label: t("name"), text: (department) => department.name },
        {
          label: t("departments.agents"),
          text: ({ peopleNames }) => format.list(Object.values(peopleNames)),
          share: 2,
        },
      ]}
      status={({ acceptsTickets, agentIds }) => {
        if (!acceptsTickets) return { label: t("departments.noTickets") };
        return agentIds.length === 0 ? { label: t("departments.noAgents"), tone: "amber" } : null;
      }}
      editor={{
        schema: departmentSchema,
        canDelete: true,
        valuesOf: (department) => ({
          name: department?.name ?? "",
          acceptsTickets: department?.acceptsTickets ?? true,
          agentIds: department?.agentIds ?? [],
        }),
        fields: (department) => [
          { kind: "text", name: "name", label: t("name") },
          {
            kind: "switch",
            name: "acceptsTickets",
            label: t("departments.acceptsTickets"),
            hint: t("departments.acceptsTicketsHint"),
          },
          {
            kind: "many",
            name: "agentIds",
            label: t("departments.agents"),
            hint: t("departments.agentsHint"),
            ...peopleSource(department, locations),
          },
        ],
      }}
    />
  );
}
