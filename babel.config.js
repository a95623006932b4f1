module.exports = {
  // zustand's ES module build reads `import.meta`, which a Metro bundle does not define.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
