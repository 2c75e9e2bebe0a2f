/**
 * React Navigation's routers with plain views. In a browser the phone's navigators have no native
 * screens or transitions to offer, and their headers and animations are a seventh of the first download.
 */
import {
  createNavigatorFactory,
  type NavigationState,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode; tabBar?: (props: object) => ReactNode };
type SceneProps = { state: NavigationState; descriptors: Record<string, { render: () => ReactElement }> };

/** A screen is mounted when it is first shown, and then keeps its state behind the one in front. */
const Scenes = ({ state, descriptors }: SceneProps): ReactElement => {
  const front = state.routes[state.index]?.key;
  const [seen, setSeen] = useState<unknown[]>([front]);
  if (!seen.includes(front))
    setSeen([...seen.filter((key) => state.routes.some((route) => route.key === key)), front]);
  return (
    <>
      {state.routes
        .filter(({ key }) => seen.includes(key))
        .map(({ key }) => (
          <View key={key} style={key === front ? styles.front : styles.behind}>
            {descriptors[key]?.render()}
          </View>
        ))}
    </>
  );
};

const navigatorFor = (router: typeof StackRouter | typeof TabRouter): ComponentType<Props> =>
  function Navigator({ tabBar, ...options }: Props): ReactElement {
    const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
      router as typeof StackRouter,
      options,
    );
    return (
      <NavigationContent>
        <Scenes state={state} descriptors={descriptors} />
        {tabBar?.({ state, navigation })}
      </NavigationContent>
    );
  };

export const createStack = createNavigatorFactory(navigatorFor(StackRouter));
export const createTabs = createNavigatorFactory(navigatorFor(TabRouter));

const styles = StyleSheet.create({ front: { flex: 1 }, behind: { display: 'none' } });
