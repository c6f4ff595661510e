# The console's "Publish a video" takes these in turn, for any creator.

- title: Three things I used every day this week
  scene: "15"
  description: |-
    A short one, because these deserve their own video.

    0:00 Hello again
    1:15 Yunsae Peach Glow Ampoule got me asked if I'd been on holiday.
    4:05 Yunsae Green Tea Cleansing Oil melts a long day off in one go.
    7:20 Yunsae Plum Night Lip Mask is still there when the alarm rings.

- title: Get ready with me for a first date
  scene: "08"
  description: |-
    I'm nervous, so you're keeping me company.

    0:00 The backstory
    2:10 Ochrene Serum Concealer looks like sleep, even from across a small table.
    5:00 Ochrene Canyon Eye Palette is forgiving enough for shaky hands.
    8:05 Orvélie Néroli Doré Eau de Parfum puts me in a good mood before I've left the house.

- title: What I'd rebuy if I lost everything
  scene: "13"
  description: |-
    The airline mislaid my suitcase, so this is no longer hypothetical.

    0:00 What happened
    1:40 Wrenna's Good Slip Conditioner was in my basket before I'd found the hotel.
    4:30 Kelvane Amino Gel Cleanser makes any strange sink feel like home.
    7:10 Pomlo Big Flutter Mascara is the quickest way back to my own face.

- title: Your recommendations, one month later
  scene: "10"
  description: |-
    You have excellent taste, and here is the proof.

    0:00 Reading your comments
    2:20 Varrune Paper Musk Eau de Parfum has quietly become the way my sweaters smell.
    5:15 Kelvane Niacinamide 10% Serum evened things out faster than I expected.
    7:45 Pomlo Dew Pot Highlighter is a tiny pot of good lighting.
