<figure>
    <img
        src="/images/no-numbers.png"
        width="1200"
        height="800"
        alt="A blue cooking pot steams between lemons and a bottle of oil"
    />
    <figcaption>Lentils with lemon. Serves whoever comes.</figcaption>
</figure>
<p>
    When my grandmother turned eighty-eight, the family decided that somebody had better get the
    recipes down, and that since I write for a living it could be me. I thought it would take a
    weekend. I rang and asked her how much rice went into the lentils.
</p>
<p>“Enough,” she said.</p>
<p>
    I asked how she knew when it was enough. There was a pause, in which I could hear her wondering
    what the university had been for. “Because if you put more,” she said, “it would be too much.”
</p>
<p>
    So I went to stay, and I brought digital scales. My method was interception. She would take up a
    handful of something, and I would slide a bowl between her hand and the pot, weigh what fell,
    and give it back. She bore this as one bears a wasp. By Sunday night I had the lentil soup to
    the gram, and I went home and made it, and it was perfectly nice and tasted like something from
    a shop.
</p>
<h2>The second weekend</h2>
<p>
    I assumed I had made a mistake, and went back and weighed it all again. Every number was
    different. There was a third less salt and nearly twice the lemon. The onions had eleven minutes
    longer. I showed her the two columns, rather in the manner of a detective, and asked which was
    right.
</p>
<p>
    She said that these were different onions. Also it was raining, and my uncle was coming, and he
    had a cold. She said this patiently. Then she gave me a spoonful, and it tasted exactly as it
    had the week before, and as it had when I was five.
</p>
<p>
    I had been thinking of the recipe as a set of quantities that produce a taste. For her it was a
    taste, and the quantities were whatever it took to get there from where she happened to be
    standing. I might as well have written down the movements of the steering wheel on the way to
    her house and tried to use them on another day.
</p>
<h2>What she was measuring</h2>
<p>
    After that I put the scales away and wrote down what she said. It turned out that she was
    extremely precise. I had missed it because none of her units were in the drawer.
</p>
<ul>
    <li>The oil is ready when it moves like water instead of like oil.</li>
    <li>The onions are done when they stop shouting and start muttering.</li>
    <li>
        Toast the cumin until you can smell it from the door of the kitchen, but not from the hall.
    </li>
    <li>Dough should feel like your earlobe. For flatbread, like your grandfather’s.</li>
    <li>Add lemon until you can taste the lemon. Next time, stop just before that.</li>
</ul>
<p>
    Every one of these, I now realise, is better than a number. “Ten minutes” is true of one pan on
    one stove. But onions really do change their note when the water has gone out of them, in any
    kitchen in the world. She left her own country at twenty-three with a baby and one suitcase, and
    has since cooked on charcoal, paraffin, gas and a thing in a council flat that had only two
    settings. The flour was different and the lemons were a disgrace. A recipe in grams would not
    have survived the journey. Hers were built to travel.
</p>
<h2>The part I cannot write down</h2>
<p>
    There remained a problem. All her instructions end in the same place, which is
    <em>until it tastes right</em>, and that is no use unless you know what right is. I asked how I
    was supposed to put that in a book. She said that I did not have to. She had been putting it
    into us every Sunday for forty years; what did I think all that was for?
</p>
<p>
    The book exists. It has thirty-one recipes and no figures except the page numbers, and my
    cousins complain about it bitterly. They ring me from their kitchens in three countries, holding
    the phone over the pan, and ask if that is muttering. I have noticed that we speak much more
    often than we used to. I have wondered whether she planned it.
</p>
<p>
    Last month I made the soup for her, in her own pot, while she sat by the window with her coat on
    like an inspector. I did not measure anything. Near the end I tasted it, and something was
    missing, and my hand had gone out for the salt before I knew what. She ate a whole bowl without
    speaking.
</p>
<p>“How much cumin did you put?” she said at last.</p>
<p>I said, enough.</p>
<p>“A little more than enough,” said my grandmother. But she held out the bowl.</p>
