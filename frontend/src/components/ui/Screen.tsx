import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHideHomeSnapshot } from '../../contexts/LaunchContext';
import { createThemedStyles } from '../../theme';
import { RefreshControl } from './RefreshControl';
import { ScreenFooter } from './screen/ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './screen/ScreenHeader';
import { ScreenBannerContext } from './ScreenBannerContext';
import { ScreenContent } from './ScreenContent';

interface ScreenProps extends ScreenHeaderProps {
  /** Pass false when the content is a virtualised list, which then supplies its own padding and RefreshControl. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  useHideHomeSnapshot();
  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      <ScreenHeader {...headerProps} />
      {banner}
      <View style={styles.body}>
        {isScrollable ? (
          <ScreenContent
            footerHeight={footer ? footerHeight : 0}
            refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
          >
            {children}
          </ScreenContent>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <ScreenFooter bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
