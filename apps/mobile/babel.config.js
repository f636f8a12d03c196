// React Native's own preset cannot compile zod 4. This one also adds the worklets plugin.
module.exports = { presets: ['babel-preset-expo'] };
