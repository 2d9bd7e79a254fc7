import { startSite } from '@/staff/startSite';

import { connectEmulatedBackend } from '../emulatedBackend';
import { portsFrom } from '../ports';

const ports = portsFrom(Number(location.port), 'staff');

startSite((persistence) => connectEmulatedBackend(location.hostname, ports, persistence));
