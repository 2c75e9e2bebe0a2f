import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { Loaded } from './Loaded';

export type Chunk<Module> = { load: () => Promise<Module>; loaded: () => Module | undefined };

/**
 * Code that a browser fetches after start. The bundler puts whatever two chunks share into the
 * first download, so each heavy library must be reached through one chunk only.
 */
export const chunk = <Module,>(fetch: () => Promise<Module>): Chunk<Module> => {
  let module: Module | undefined;
  return { load: async () => (module ??= await fetch()), loaded: () => module };
};

/** A component from a chunk. Unlike `React.lazy`, it is drawn as soon as it is there, with no fallback delay. */
export const deferred = <Module, Props extends object>(
  source: Chunk<Module>,
  pick: (module: Module) => ComponentType<Props>,
): ComponentType<Props> =>
  function Deferred(props: Props): ReactElement {
    const [state, setState] = useState({ data: source.loaded(), failed: false });
    useEffect(() => {
      if (state.data || state.failed) return;
      source.load().then(
        (data) => setState({ data, failed: false }),
        () => setState({ data: undefined, failed: true }),
      );
    }, [state]);
    return (
      <Loaded query={{ ...state, retry: () => setState({ data: undefined, failed: false }) }}>
        {(module) => {
          const Component = pick(module);
          return <Component {...props} />;
        }}
      </Loaded>
    );
  };
