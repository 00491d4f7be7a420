module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: ['./build/inlineIcons.cjs', ...(api.env('production') ? ['react-native-paper/babel'] : [])],
});
