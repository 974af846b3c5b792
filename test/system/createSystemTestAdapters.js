export { createMemorySystemAdapters as createSystemTestAdapters } from '../../dev/system/createMemorySystemAdapters';
