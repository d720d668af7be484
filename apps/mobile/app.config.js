// Expo supports a base address on the web alone, yet would also put it before the path of every font in a phone build.
module.exports = ({ config }) => ({ ...config, experiments: { baseUrl: process.env.WEB_BASE_URL } });
