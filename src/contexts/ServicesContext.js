import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/** Returns the services that the entry point passed to App. */
export const useServices = () => useContext(ServicesContext);
