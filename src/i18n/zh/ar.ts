import type { Catalog } from '@/i18n/en';

export const ar: Catalog['ar'] = {
  access: {
    undetermined: {
      title: '举起手机，看看周边',
      message: 'AR 会使用相机、位置和运动传感器，标出附近的景点。不会录制或上传任何内容。',
    },
    cameraDenied: {
      title: '相机权限未开启',
      message: '请在设置中允许使用相机，即可在眼前的风景中看到景点。',
    },
    locationDenied: {
      title: '位置权限未开启',
      message: '请在设置中允许获取位置，即可查看各景点的方向和距离。',
    },
    servicesOff: {
      title: '定位服务已关闭',
      message: '请在手机设置中开启定位服务，然后返回。',
    },
  },
  mode: {
    walking: '步行',
    driving: '乘车',
  },
  switchMode: {
    walking: '步行模式。切换到乘车',
    driving: '乘车模式。切换到步行',
  },
  range: {
    label: '显示范围',
    widen: '扩大范围',
    narrow: '缩小范围',
  },
  savedLocation: '已保存的位置',
  allGenres: '全部景点',
  genreFilter: '按类别筛选：{{genre}}',
  cardinal: {
    n: '北',
    e: '东',
    s: '南',
    w: '西',
  },
  group: {
    open: '这个方向还有 {{count}} 处',
    title: '这个方向的其他景点',
  },
  list: {
    title: '周边景点',
    clockPosition: '{{hour}} 点钟方向',
  },
  status: {
    locating: {
      title: '正在定位…',
      message: '通常只需几秒钟。',
    },
    timeout: {
      title: '仍在定位',
      message: '请走到室外，或远离高楼。',
    },
    ground: {
      title: '请竖起手机',
      message: '相机正对着地面。',
    },
    sky: {
      title: '请将手机对准前方',
      message: '相机正对着天空。',
    },
  },
  empty: {
    title: '{{rangeKm}} km 内没有景点，请扩大范围',
    widen: '扩大到 {{rangeKm}} km',
    maxRangeTitle: '{{rangeKm}} km 内没有景点',
    clearGenre: '显示全部类别',
    browse: '浏览全部景点',
  },
  notice: {
    passenger: '乘车模式仅供乘客使用，驾驶时请勿使用。',
    approximate: '当前为大致位置，请开启精确位置。',
    weakSignal: 'GPS 信号弱，方向可能有偏差。',
    calibration: '请按 8 字形晃动手机，校准指南针。',
    cameraFailed: '相机无法启动。',
    noCompass: '这部手机没有指南针，已改为列表显示。箭头以上方为北。',
    motionDenied: '运动传感器权限未开启，已改为列表显示。',
    dismiss: '知道了',
  },
};
