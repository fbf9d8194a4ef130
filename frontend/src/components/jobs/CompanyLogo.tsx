import { useState } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { brandColors, radius, useIsTextLarge } from '../../theme';
import { Monogram } from '../ui/Monogram';

interface CompanyLogoProps {
  name: string;
  logoUrl: string | null | undefined;
}

/** The monogram stays visible until the logo has loaded, which offline may be never. */
export function CompanyLogo({ name, logoUrl }: CompanyLogoProps): ReactElement | null {
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  if (useIsTextLarge()) return null;

  return (
    <View>
      <Monogram name={name} />
      {logoUrl ? (
        <Image
          aria-hidden
          key={logoUrl}
          source={{ uri: logoUrl }}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, styles.logo, loadedUrl === logoUrl && styles.loadedLogo]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: radius.monogram },
  loadedLogo: { backgroundColor: brandColors.white },
});
