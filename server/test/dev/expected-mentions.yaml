# The visible mentions that each demo video is written to contain: product | time | sponsorship.
demo-ada-01:
  - Ochrene Baked Bronzer | 3:33 | organic
  - Ochrene Canyon Eye Palette | 5:44 | organic
  - Ochrene Soft Skin Foundation | 1:26 | organic
  - Pomlo Jelly Lip Oil | 8:01 | organic
demo-ada-02:
  - Noctave Velvet Lipstick | 8:35 | organic
  - Pomlo Big Flutter Mascara | 6:24 | organic
  - Pomlo Cheeky Blush Stick | 3:51 | organic
  - Yunsae Cloud Water Cream | 1:09 | organic
demo-ada-03:
  - Fenn & Tarrow Rosehip Face Oil | untimed | organic
  - Noctave Ink Volume Mascara | untimed | organic
  - Ochrene Serum Concealer | untimed | organic
  - Orvélie Satin Lipstick | untimed | organic
demo-ama-01:
  - Helomi Daily Veil SPF 50 | 6:40 | organic
  - Pomlo Jelly Lip Oil | 9:05 | gifted_by_brand
  - Yunsae Cloud Water Cream | 4:12 | organic
  - Yunsae Rice Milk Essence Toner | 1:34 | organic
demo-ama-02:
  - Fenn & Tarrow Rosemary Shampoo | 1:58 | organic
  - Wrenna's Curl Custard Styling Cream | 6:17 | organic
  - Wrenna's Honey Repair Mask | 4:02 | organic
  - Yunsae Cloud Water Cream | 8:31 | organic
demo-ama-03:
  - Helomi Sun Stick SPF 40 | 7:08 | organic
  - Strandel Mirror Hair Oil | 2:11 | organic
  - Yunsae Cloud Water Cream | 4:46 | organic
demo-ama-04:
  - Wrenna's Good Slip Conditioner | 2:25 | organic
  - Wrenna's Honey Repair Mask | 7:15 | organic
demo-des-01:
  - Kelvane Amino Gel Cleanser | 1:22 | organic
  - Kelvane Ceramide Barrier Cream | 6:28 | organic
  - Kelvane Niacinamide 10% Serum | 3:53 | organic
demo-des-02:
  - Fenn & Tarrow Rosehip Face Oil | 4:31 | organic
  - Yunsae Cloud Water Cream | 1:47 | organic
demo-des-03:
  - Helomi Daily Veil SPF 50 | 6:02 | organic
  - Yunsae Cloud Water Cream | 3:14 | organic
demo-jun-01:
  - Varrune Cedar Smoke Eau de Parfum | 4:28 | organic
  - Varrune Fig Archive Eau de Parfum | 1:41 | organic
  - Varrune Paper Musk Eau de Parfum | 7:11 | organic
demo-jun-02:
  - Noctave Amber Hour Parfum | 4:07 | organic
  - Orvélie Rose Minuit Eau de Parfum | 1:59 | organic
  - Varrune Fig Archive Eau de Parfum | 6:12 | organic
  - Yunsae Cloud Water Cream | 8:18 | organic
demo-jun-03:
  - Calamere Citrus Cove Eau de Toilette | 1:50 | organic
  - Calamere Low Tide Eau de Toilette | 5:20 | organic
demo-luc-01:
  - Noctave Till Dawn Setting Mist | 6:52 | paid_by_brand
  - Ochrene Baked Bronzer | 1:44 | organic
  - Pomlo Dew Pot Highlighter | 4:13 | organic
demo-luc-02:
  - Noctave Till Dawn Setting Mist | 5:15 | paid_by_brand
  - Noctave Velvet Lipstick | 2:06 | paid_by_brand
  - Orvélie Rose Minuit Eau de Parfum | 8:03 | organic
demo-luc-03:
  - Noctave Till Dawn Setting Mist | 7:47 | paid_promotion
  - Ochrene Canyon Eye Palette | 5:04 | paid_promotion
  - Ochrene Soft Skin Foundation | 2:31 | paid_promotion
demo-luc-04:
  - Noctave Till Dawn Setting Mist | 5:43 | paid_by_brand
  - Pomlo Cheeky Blush Stick | 1:18 | organic
  - Pomlo Jelly Lip Oil | 3:29 | organic
demo-luc-05:
  - Noctave Dusk Eyeshadow Palette | 2:37 | video_disclosure
  - Noctave Till Dawn Setting Mist | 6:21 | video_disclosure
demo-mar-01:
  - Orvélie Iris Voilé Eau de Parfum | 1:56 | organic
  - Orvélie Rose Minuit Eau de Parfum | 4:40 | organic
  - Varrune Cedar Smoke Eau de Parfum | 7:25 | organic
demo-mar-02:
  - Fenn & Tarrow Rosehip Face Oil | 6:58 | organic
  - Helomi Daily Veil SPF 50 | 3:17 | organic
  - Kelvane Ceramide Barrier Cream | 8:42 | organic
  - Orvélie Satin Lipstick | 5:09 | organic
  - Yunsae Cloud Water Cream | 1:28 | organic
demo-mar-03:
  - Calamere Citrus Cove Eau de Toilette | untimed | organic
  - Orvélie Voile Pressed Powder | untimed | organic
demo-min-01:
  - Yunsae Cloud Water Cream | 5:18 | organic
  - Yunsae Green Tea Cleansing Oil | 1:07 | organic
  - Yunsae Peach Glow Ampoule | 3:02 | organic
  - Yunsae Plum Night Lip Mask | 7:44 | organic
demo-min-02:
  - Helomi Daily Veil SPF 50 | 8:26 | organic
  - Kelvane Ceramide Barrier Cream | 4:27 | organic
  - Yunsae Cloud Water Cream | 6:33 | organic
  - Yunsae Rice Milk Essence Toner | 2:14 | organic
demo-min-03:
  - Helomi Vitamin C Glow Mist | 1:52 | gifted_by_brand
  - Pomlo Jelly Lip Oil | 4:38 | organic
  - Varrune Paper Musk Eau de Parfum | 7:21 | organic
demo-min-04:
  - Helomi Daily Veil SPF 50 | 7:30 | organic
  - Kelvane Amino Gel Cleanser | 1:40 | organic
  - Kelvane Retinal 0.1 Night Serum | 4:10 | organic
demo-noo-01:
  - Orvélie Iris Voilé Eau de Parfum | 7:12 | organic
  - Orvélie Néroli Doré Eau de Parfum | 4:33 | organic
  - Orvélie Rose Minuit Eau de Parfum | 1:38 | organic
demo-noo-02:
  - Noctave Amber Hour Parfum | 2:02 | organic
  - Orvélie Rose Minuit Eau de Parfum | 4:44 | organic
  - Pomlo Jelly Lip Oil | 7:36 | organic
demo-noo-03:
  - Calamere Citrus Cove Eau de Toilette | 2:19 | organic
  - Calamere Low Tide Eau de Toilette | 5:47 | organic
demo-pri-01:
  - Fenn & Tarrow Rosehip Face Oil | 3:12 | gifted_by_brand
  - Orvélie Rose Minuit Eau de Parfum | 1:16 | organic
  - Pomlo Jelly Lip Oil | 7:28 | organic
  - Strandel Air Lift Dry Shampoo | 5:22 | organic
demo-pri-02:
  - Noctave Dusk Eyeshadow Palette | 1:43 | organic
  - Noctave Ink Volume Mascara | 3:35 | organic
  - Noctave Velvet Lipstick | 5:41 | organic
  - Pomlo Jelly Lip Oil | 7:52 | organic
demo-pri-03:
  - Pomlo Big Flutter Mascara | 5:58 | paid_promotion
  - Pomlo Cheeky Blush Stick | 1:24 | paid_promotion
  - Pomlo Dew Pot Highlighter | 3:47 | paid_promotion
  - Pomlo Jelly Lip Oil | 8:10 | paid_promotion
demo-pri-04:
  - Ochrene Serum Concealer | 5:37 | organic
  - Ochrene Soft Skin Foundation | 3:26 | organic
  - Orvélie Voile Pressed Powder | 7:49 | organic
  - Yunsae Cloud Water Cream | 1:12 | organic
demo-row-01:
  - Helomi Daily Veil SPF 50 | 1:49 | organic
  - Helomi Sun Stick SPF 40 | 4:22 | organic
  - Yunsae Cloud Water Cream | 7:03 | organic
demo-row-02:
  - Fenn & Tarrow Oat Cleansing Balm | 1:31 | organic
  - Helomi Daily Veil SPF 50 | 8:05 | organic
  - Kelvane Ceramide Barrier Cream | 5:56 | organic
  - Yunsae Cloud Water Cream | 3:44 | organic
demo-row-03:
  - Fenn & Tarrow Rosehip Face Oil | 2:08 | organic
  - Fenn & Tarrow Rosemary Shampoo | 4:51 | organic
  - Pomlo Butter Lip Balm | 7:14 | organic
demo-tov-01:
  - Calamere Sea Salt Texture Spray | 3:58 | organic
  - Fenn & Tarrow Rosemary Shampoo | 1:37 | organic
  - Helomi Daily Veil SPF 50 | 6:09 | organic
  - Pomlo Jelly Lip Oil | 8:14 | organic
demo-tov-02:
  - Strandel Bond Repair Shampoo | 1:46 | paid_promotion
  - Strandel Heat Shield Primer | 4:19 | paid_promotion
  - Strandel Mirror Hair Oil | 7:33 | paid_promotion
demo-tov-03:
  - Calamere Low Tide Eau de Toilette | 6:50 | organic
  - Calamere Sea Salt Texture Spray | 4:05 | organic
  - Strandel Air Lift Dry Shampoo | 1:25 | organic
demo-zur-01:
  - Fenn & Tarrow Rosemary Shampoo | 1:33 | organic
  - Pomlo Jelly Lip Oil | 8:22 | organic
  - Wrenna's Curl Custard Styling Cream | 5:57 | organic
  - Wrenna's Good Slip Conditioner | 3:42 | organic
demo-zur-02:
  - Wrenna's Honey Repair Mask | 2:24 | paid_by_brand
  - Yunsae Cloud Water Cream | 6:43 | organic
demo-zur-03:
  - Fenn & Tarrow Rosemary Shampoo | untimed | organic
  - Strandel Heat Shield Primer | untimed | organic
