import { portsFrom } from '../ports';

export const HOST = window.location.hostname;
export const PORTS = portsFrom(Number(window.location.port));
export const TOOLS_URL = `http://${HOST}:${PORTS.tools}`;
