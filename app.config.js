/** Checks the environment of a production build. The configuration itself is in app.json. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(`A production build requires an HTTPS EXPO_PUBLIC_API_URL, received ${apiUrl}`);
  }
  return config;
};
