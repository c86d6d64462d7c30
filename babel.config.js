module.exports = (api) => {
  // Under Jest, a test then transforms and loads only the modules that it runs.
  const lazyImports = api.env("test") ? () => true : false;
  return {
    presets: [
      ["babel-preset-expo", { jsxImportSource: "nativewind", lazyImports }],
      "nativewind/babel",
    ],
  };
};
