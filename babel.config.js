module.exports = (api) => {
  const inTests = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Jest runs CommonJS, where `import()` has to become `require`.
    plugins: inTests ? ['dynamic-import-node'] : [],
  };
};
