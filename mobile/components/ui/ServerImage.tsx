import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { apiSettings, authHeaders } from "@/services/api";

interface ServerImageProps extends Omit<ImageProps, "source" | "alt" | "accessibilityLabel"> {
  /** A path on our server, or the `uri` of a photo just picked. */
  path: string;
  /** Empty where the picture says nothing that the text beside it does not. */
  label: string;
}

/** A picture that needs the session's token. It is never cached on disk, where it would outlive a sign-out. */
export function ServerImage({ path, label, ...props }: ServerImageProps): ReactNode {
  const source = useMemo(
    () =>
      path.startsWith("/") ? { uri: apiSettings().serverUrl + path, headers: authHeaders() } : { uri: path },
    [path],
  );
  return (
    <Image
      contentFit="cover"
      {...props}
      source={source}
      recyclingKey={path}
      cachePolicy="memory"
      alt={label}
      accessibilityLabel={label}
    />
  );
}
