import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Pill, Row, Text } from "@/components/ui";
import { space } from "@/core/theme";
import { useDirectory } from "@/hooks/useDirectory";
import { useMe } from "@/hooks/useMe";

/** Who is signed in, and where they stand in the organization. */
export function Identity(): ReactNode {
  const { t } = useTranslation("profile");
  const me = useMe();
  const directory = useDirectory();
  const roles = directory?.roles.filter(({ id }) => me.roleIds.includes(id));
  const location = directory?.locations.find(({ id }) => id === me.locationId);
  const department = directory?.departments.find(({ id }) => id === me.departmentId);
  return (
    <View style={styles.identity}>
      <Avatar name={me.displayName} size={80} />
      <View style={styles.names}>
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {me.displayName}
        </Text>
        <Text color="muted" align="center">
          {me.email}
        </Text>
      </View>
      <Row wrap gap={6} style={styles.facts}>
        {me.isAdmin && <Pill tone="violet" icon="shield-checkmark" label={t("admin")} />}
        {roles?.map((role) => (
          <Pill key={role.id} tone="blue" label={role.localName} />
        ))}
        {location && <Pill icon="location" label={location.name} />}
        {department && <Pill icon="briefcase" label={department.localName} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: space.md, paddingVertical: space.sm },
  names: { alignSelf: "stretch" },
  facts: { alignSelf: "stretch", justifyContent: "center" },
});
