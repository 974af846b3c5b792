/**
 * @typedef {object} NearbyAdapters
 * @property {() => { name: string, formFactor: 'phone' | 'tablet' }} describeThisDevice
 * @property {typeof fetch} lanFetch A `fetch` that moves binary bodies natively.
 * @property {AesGcm} aesGcm
 * @property {Mdns} mdns
 * @property {Udp} udp
 * @property {LockScreenControls} lockScreenControls
 * @property {import('react').ComponentType | null} AirPlayPicker Null where AirPlay does not exist.
 * @property {import('./NearbyTransport').NearbyTransport[]} extraNearbyTransports
 *   Searched beside the local network. Empty in production.
 */

/**
 * AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag.
 *
 * @typedef {object} AesGcm
 * @property {(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array) => Promise<Uint8Array>} seal
 * @property {(key: Uint8Array, sealed: Uint8Array, additionalData: Uint8Array) => Promise<Uint8Array>} open
 *   Rejects when authentication fails.
 */

/**
 * Multicast DNS for the service type `_kinora._tcp`.
 *
 * @typedef {object} Mdns
 * @property {(onServices: (services: MdnsService[]) => void) => () => void} browse Returns a stop function.
 * @property {(service: { name: string, port: number, txt: Record<string, string> })
 *   => Promise<{ unpublish: () => Promise<void> }>} publish
 */

/** @typedef {{ host: string, port: number, txt: Record<string, string> }} MdnsService */

/**
 * @typedef {object} Udp
 * @property {(onMessage: (text: string, remoteAddress: string) => void) => Promise<UdpSocket>} openSocket
 *   Binds an ephemeral IPv4 port.
 */

/**
 * @typedef {object} UdpSocket
 * @property {(text: string, port: number, address: string) => Promise<void>} send
 * @property {() => void} close
 */

/**
 * @typedef {object} LockScreenControls
 * @property {boolean} keepsAppRunning Whether the app can serve a file while the phone is locked.
 * @property {(content: LockScreenContent) => Promise<void>} show Shows or updates the controls.
 * @property {() => Promise<void>} hide
 * @property {(listener: (action: LockScreenAction) => void) => () => void} subscribe
 */

/**
 * @typedef {object} LockScreenContent
 * @property {string} name
 * @property {string} deviceName
 * @property {string | null} artworkUri
 * @property {boolean} isPlaying
 * @property {number} positionSec
 * @property {number} durationSec
 * @property {number} speed
 * @property {number} seekStepSec
 */

/**
 * @typedef {{ type: 'play' | 'pause' | 'stop' | 'seekBack' | 'seekForward' }
 *   | { type: 'seek', positionSec: number }} LockScreenAction
 */

export {};
