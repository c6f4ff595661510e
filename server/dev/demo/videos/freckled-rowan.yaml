- id: demo-row-01
  title: Sunscreens a redhead actually trusts
  age: { days: 4, hours: 10 }
  scene: "11"
  description: |-
    I once burned through a car window in Aberdeen, so I take this seriously.

    0:00 My credentials
    1:35 Every day
    4:10 On the hill
    6:50 Afterwards

- id: demo-row-02
  title: Calming a rosacea flare, start to finish
  age: { days: 14, hours: 5 }
  scene: "09"
  description: |-
    No filter, a very red face, and the routine that talks it down. This is what works for me; do see your own doctor.

- id: demo-row-03
  title: A rainy Sunday bathroom tour
  age: { days: 23, hours: 9 }
  scene: "09"
  isRemoved: true
  description: |-
    Tea in hand, every shelf, nothing tidied.
