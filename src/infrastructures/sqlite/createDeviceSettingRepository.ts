import type { SqlClient } from '../../clients/sqlClient';
import type { DeviceSettingRepository } from '../../repositories/deviceSettingRepository';

export const createDeviceSettingRepository = (sqlClient: SqlClient): DeviceSettingRepository => ({
  isLockEnabled: async () => {
    const rows = await sqlClient.queryRows("SELECT name FROM device_settings WHERE name = 'lock' AND value <> 'off'");
    return rows.length > 0;
  },

  setLockEnabled: (batch, isEnabled) => {
    batch.push({
      sql: "INSERT OR REPLACE INTO device_settings (name, value) VALUES ('lock', ?)",
      params: [isEnabled ? 'on' : 'off'],
    });
  },
});
