// Extends app.json. An iOS development build needs cleartext to reach Metro and the API on the
// local network. Android's debug manifest allows it already.
const DEVELOPMENT_TRANSPORT_SECURITY = {
  NSAllowsArbitraryLoads: false,
  NSAllowsLocalNetworking: true,
};

module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'development') return config;

  const infoPlist = {
    ...config.ios.infoPlist,
    NSAppTransportSecurity: DEVELOPMENT_TRANSPORT_SECURITY,
  };
  return { ...config, ios: { ...config.ios, infoPlist } };
};
