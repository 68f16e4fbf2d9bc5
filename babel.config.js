module.exports = function configureBabel(api) {
  // Jest loads .sql files through a transformer, whose cache notices a changed migration.
  const isTest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    plugins: isTest ? [] : [['inline-import', { extensions: ['.sql'] }]],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
