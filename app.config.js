/** Adds the developer's own settings to app.json. Expo CLI also reads them from `.env.local`. */
module.exports = ({ config }) => ({ ...config, ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID } });
