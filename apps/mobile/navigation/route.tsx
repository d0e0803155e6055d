import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Guard, type ScreenAccess } from '@/components/shell/Guard';
import { ErrorState, Screen, SkeletonList } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { Refusal } from '@/lib/api';

interface RouteOptions {
  access?: ScreenAccess;
  /** Uses a wide window instead of the centred column. Operators' screens do by default. */
  wide?: boolean;
}

interface ScreenModule<Props> {
  default: ComponentType<Props>;
}

const loaders: (() => Promise<unknown>)[] = [];

/** Fetches the screens not yet opened, so that they open at once, and offline too. */
export async function loadEveryScreen(): Promise<void> {
  for (const load of loaders) await load();
}

/** A screen with its link and its guard. Given a function, its code is fetched when first needed. */
export function route<Props extends object>(
  path: string,
  screen: ScreenModule<Props> | (() => Promise<ScreenModule<Props>>),
  { access = 'anyone', wide = access === 'operator' }: RouteOptions = {},
) {
  let loaded = typeof screen === 'function' ? undefined : screen;
  const load = async () => (loaded ??= typeof screen === 'function' ? await screen() : screen);
  loaders.push(load);

  // Not `React.lazy`, which holds its fallback for 300 ms and cannot try again after a failure.
  function Route(props: Props) {
    const [module, setModule] = useState(loaded);
    const [failed, setFailed] = useState(false);
    const online = useOnline();

    useEffect(() => {
      if (!module) load().then(setModule, () => setFailed(true));
    }, [module, online, failed]);

    return (
      <View className={`w-full flex-1 self-center ${wide ? 'max-w-wide' : 'max-w-column'}`}>
        <Guard access={access}>
          {module ? (
            <module.default {...props} />
          ) : (
            <Screen title="">
              {failed ? (
                <ErrorState
                  error={new Refusal({ code: 'offline', message: 'The screen was not fetched.' })}
                  onRetry={() => setFailed(false)}
                />
              ) : (
                <SkeletonList />
              )}
            </Screen>
          )}
        </Guard>
      </View>
    );
  }

  return { screen: Route, linking: { path } };
}
